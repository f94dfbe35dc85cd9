import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable, type RawBodyRequest } from '@nestjs/common';
import type { Request } from 'express';
import { Config, readSettings } from '../../../common/config.ts';
import { Database } from '../../../common/database/database.ts';
import { DirectoryRepository } from '../../../common/database/directory.repository.ts';
import { wishIn } from '../../../domain/messaging/opt-out.policy.ts';
import { ContactsService } from '../../orders/services/contacts.service.ts';
import { senderSettings, type SenderSettings } from '../integrations/sender-settings.ts';
import { readWebhook } from '../integrations/whatsapp-webhook.ts';
import { OptOutsRepository } from './opt-outs.repository.ts';
import { SendingService } from './sending.service.ts';

const digestOf = (secret: string) => createHash('sha256').update(secret).digest();

function requireMatch(given: string | undefined, expected: string | undefined) {
  if (!given || !expected || !timingSafeEqual(digestOf(given), digestOf(expected)))
    throw new AppError('BAD_SIGNATURE');
}

@Injectable()
export class WebhookService {
  private readonly settings: SenderSettings;

  constructor(
    private readonly sending: SendingService,
    private readonly optOuts: OptOutsRepository,
    private readonly contacts: ContactsService,
    private readonly directory: DirectoryRepository,
    private readonly db: Database,
    config: Config,
  ) {
    this.settings = readSettings(senderSettings, config.variables);
  }

  answerChallenge(verifyToken: string, challenge: string) {
    requireMatch(verifyToken, this.settings.WHATSAPP_VERIFY_TOKEN);
    return challenge;
  }

  async receive(request: RawBodyRequest<Request>) {
    requireMatch(request.get('X-Hub-Signature-256'), this.signatureOf(request.rawBody));
    const { reports, replies } = readWebhook(request.body);
    for (const { phone, text, at } of replies) {
      const wish = wishIn(text);
      if (wish) await this.honour(phone, wish === 'stop', at);
    }
    for (const { companyId, id, ...result } of reports)
      await this.db.forCompany(companyId, () => this.sending.recordReport(id, result));
  }

  /** The list binds companies that meet the number later; the switch shows in those that know it. */
  private async honour(phone: string, stopped: boolean, at: string) {
    if (!(await this.optOuts.record(phone, stopped, at))) return;
    for (const companyId of await this.directory.everyCompany()) {
      await this.db.transactionFor(companyId, () =>
        this.contacts.setWhatsAppUpdates(phone, !stopped),
      );
    }
  }

  private signatureOf(body?: Buffer) {
    const secret = this.settings.WHATSAPP_APP_SECRET;
    return secret && body && `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
  }
}
