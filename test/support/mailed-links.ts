import type { TestServer } from './server.ts';

/** The token in the last link that was mailed to this address, if any was. */
export async function tokenMailedTo({ runJobs, outbox }: TestServer, email: string) {
  await runJobs();
  const mail = outbox.messages.findLast(({ to }) => to === email);
  return mail && 'text' in mail ? /token=(\S+)/.exec(mail.text)?.[1] : undefined;
}
