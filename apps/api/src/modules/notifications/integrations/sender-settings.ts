import { z } from 'zod';

const ALL_OR_NONE = [
  ['SMTP_URL', 'MAIL_FROM'],
  // Without the webhook's two secrets, a customer's STOP would go unheard.
  ['WHATSAPP_TOKEN', 'WHATSAPP_PHONE_NUMBER_ID', 'WHATSAPP_APP_SECRET', 'WHATSAPP_VERIFY_TOKEN'],
] as const;

export const senderSettings = z
  .object({
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be like smtp://user:password@host:587' })
      .optional(),
    MAIL_FROM: z.email('must be a bare email address').optional(),
    WHATSAPP_TOKEN: z.string().optional(),
    WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'must be digits').optional(),
    WHATSAPP_APP_SECRET: z.string().optional(),
    WHATSAPP_VERIFY_TOKEN: z.string().optional(),
    WHATSAPP_API_URL: z.url({ protocol: /^https?$/ }).default('https://graph.facebook.com'),
    WHATSAPP_API_VERSION: z.string().default('v25.0'),
    SEND_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).default(20_000),
  })
  .superRefine((settings, context) => {
    for (const names of ALL_OR_NONE) {
      const given = names.find((name) => settings[name]);
      for (const name of names.filter((name) => given && !settings[name]))
        context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
    }
  });

export type SenderSettings = z.output<typeof senderSettings>;
