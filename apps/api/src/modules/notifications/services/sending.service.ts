import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { Changes } from '../../../common/changes.ts';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import { Jobs, type Job } from '../../../common/jobs.ts';
import { MessageSender } from '../../../common/message-sender.ts';
import {
  afterAnswer,
  afterReport,
  MAX_ATTEMPTS,
  secondsBeforeNextTry,
  type Progress,
  type TryResult,
} from '../../../domain/messaging/sending.policy.ts';
import { ComposerService } from './composer.service.ts';
import { NotificationsRepository, type LogEntry } from './notifications.repository.ts';

/** Longer than any try takes, so a message this overdue has lost its server. */
const ABANDONED_AFTER_SECONDS = 120;

type Ticket = Pick<LogEntry, 'id' | 'version'>;

/** Takes each queued message to sent, failed or skipped. */
@Injectable()
export class SendingService {
  private readonly job: Job<Ticket>;

  constructor(
    private readonly repository: NotificationsRepository,
    private readonly composer: ComposerService,
    private readonly sender: MessageSender,
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    this.job = jobs.define('send-notification', (ticket) => this.tryToSend(ticket));
    // A try that has begun outdates its job, so repeating a dead server's job would not resume it.
    jobs.defineSweep('rescue-notifications', '* * * * *', () =>
      db.transaction(() => this.rescue()),
    );
  }

  queue({ id, version }: Ticket, delaySeconds = 0) {
    return this.job.enqueue({ id, version }, { delaySeconds, key: `${id}:${version}` });
  }

  recordReport(id: string, result: TryResult) {
    return this.settle(id, (progress) => afterReport(progress, result));
  }

  private async tryToSend(ticket: Ticket) {
    const message = await this.db.transaction(() => this.beginTry(ticket));
    if (!message) return;
    const result = { version: ticket.version + 1, outcome: await this.sender.send(message) };
    await this.settle(ticket.id, (progress) => afterAnswer(progress, result));
  }

  /** A try is counted before it is made, so that crashes cannot repeat it without end. */
  private async beginTry(ticket: Ticket) {
    const entry = await this.repository.lock(ticket.id);
    if (entry?.status !== 'queued' || entry.version !== ticket.version) return;
    if (entry.attempts >= MAX_ATTEMPTS) {
      await this.change(entry, { status: 'failed', reason: 'unreachable' });
      return;
    }
    const begun = { attempts: entry.attempts + 1, version: entry.version + 1 };
    const message = await this.composer.compose({ ...entry, ...begun });
    if (typeof message === 'string') {
      await this.change(entry, { status: 'skipped', reason: message });
      return;
    }
    await this.repository.update(entry.id, { ...begun, dueAt: this.clock.nowIso() });
    return message;
  }

  private settle(id: string, changesTo: (progress: Progress) => Partial<Progress> | null) {
    return this.db.transaction(async () => {
      const entry = await this.repository.lock(id);
      const changes = entry && changesTo(entry);
      if (!changes) return;
      await this.change(entry, changes);
      if (changes.status !== 'queued') return;
      const delaySeconds = secondsBeforeNextTry(entry.attempts);
      await this.repository.update(id, { dueAt: this.secondsFromNow(delaySeconds) });
      await this.queue({ ...entry, ...changes }, delaySeconds);
    });
  }

  private async change({ id, status }: LogEntry, changes: Partial<Progress>) {
    await this.repository.update(id, changes);
    await this.changes.announce(['notifications']);
    // Only a failure concerns more than the order's own screen.
    if ([status, changes.status].includes('failed')) await this.changes.announce(['orders']);
  }

  private async rescue() {
    const overdueSince = this.secondsFromNow(-ABANDONED_AFTER_SECONDS);
    for (const entry of await this.repository.queuedAndDueBefore(overdueSince))
      await this.queue(entry);
  }

  private secondsFromNow(seconds: number) {
    return addSeconds(this.clock.now(), seconds).toISOString();
  }
}
