import type { Side } from '@drumbun/shared/contracts/common';
import type { Notification } from '@drumbun/shared/contracts/notifications';
import type { Order } from '@drumbun/shared/contracts/order';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { audienceOf } from '../../../domain/messaging/audience.policy.ts';
import { ComposerService } from './composer.service.ts';
import { NotificationsRepository, type LogEntry } from './notifications.repository.ts';
import { SendingService } from './sending.service.ts';

/** A phone back from hours offline needs a moment to report that the next stop is done too. */
const ON_THE_WAY_DELAY_SECONDS = 30;

interface Occasion {
  order: Pick<Order, 'id' | Side>;
  event: Notification['event'];
  stopId: string;
  /** For `on_the_way`: whose door the van is heading to. */
  side?: Side;
}

const wasNotSent = ({ status }: LogEntry) => status === 'failed' || status === 'skipped';

@Injectable()
export class NotificationsService {
  constructor(
    private readonly repository: NotificationsRepository,
    private readonly composer: ComposerService,
    private readonly sending: SendingService,
    private readonly clock: Clock,
  ) {}

  /** Logs and queues the customers' messages, once for each event at each stop. */
  async notify({ order, event, stopId, side }: Occasion) {
    const now = this.clock.nowIso();
    const logged = await this.repository.insertOnce(
      audienceOf(order, event, side).map((reader) => ({
        ...reader,
        orderId: order.id,
        stopId,
        event,
        dueAt: now,
        createdAt: now,
      })),
    );
    for (const entry of logged)
      await this.sending.queue(entry, event === 'on_the_way' ? ON_THE_WAY_DELAY_SECONDS : 0);
  }

  async ofOrder(order: Order): Promise<Notification[]> {
    const entries = await this.repository.ofOrder(order.id);
    const linkTo = entries.some(wasNotSent) ? await this.composer.manualLinksFor(order) : null;
    return entries.map((entry) => {
      const { companyId, stopId, stop, version, dueAt, ...notification } = entry;
      return { ...notification, manualUrl: linkTo && wasNotSent(entry) ? linkTo(entry) : null };
    });
  }

  async resend(id: string) {
    const entry = await this.repository.lock(id);
    if (!entry) throw new AppError('NOT_FOUND');
    if (entry.status === 'queued') return;
    const version = entry.version + 1;
    await this.repository.update(id, {
      status: 'queued',
      reason: null,
      receipt: null,
      attempts: 0,
      version,
      dueAt: this.clock.nowIso(),
    });
    await this.sending.queue({ id, version });
  }
}
