import { randomUUID } from 'node:crypto';
import type { Message, NewMessage, Thread } from '@drumbun/shared/contracts/messages';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { compact, without } from 'es-toolkit';
import { Clock } from '../../../common/clock.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { mayReportOn, maySee } from '../../../domain/routes/access.policy.ts';
import { PushesService } from '../../pushes/services/pushes.service.ts';
import { MessagesRepository } from './messages.repository.ts';
import { ThreadsRepository } from './threads.repository.ts';

const LISTED_DAYS = 7;

@Injectable()
export class MessagesService {
  constructor(
    private readonly messages: MessagesRepository,
    private readonly threads: ThreadsRepository,
    private readonly pushes: PushesService,
    private readonly clock: Clock,
  ) {}

  listThreads(caller: Caller): Promise<Thread[]> {
    return this.threads.listFor(caller, subDays(this.clock.now(), LISTED_DAYS).toISOString());
  }

  async list(caller: Caller, routeId: string): Promise<Message[]> {
    await this.requireReader(caller, routeId);
    return this.messages.ofRoute(routeId);
  }

  async send(caller: Caller, routeId: string, { id = randomUUID(), text, at }: NewMessage) {
    const route = await this.threads.route(routeId);
    if (!mayReportOn(caller, route)) throw new AppError('NOT_FOUND');
    const receivedAt = this.clock.nowIso();
    const isNew = await this.messages.insert({
      id,
      routeId,
      fromUserId: caller.userId,
      text,
      at: min([at ?? receivedAt, receivedAt]).toISOString(),
      receivedAt,
    });
    const message = await this.messages.get(routeId, id);
    if (isNew) {
      await this.pushes.send(
        caller.role === 'driver' ? 'office' : without(compact([route.driverId]), caller.userId),
        { kind: 'message', routeId, fromName: message.fromName, text },
      );
    }
    return message;
  }

  async markRead(caller: Caller, routeId: string, messageId: string) {
    await this.requireReader(caller, routeId);
    await this.threads.markRead(caller.userId, routeId, messageId);
  }

  private async requireReader(caller: Caller, routeId: string) {
    if (!maySee(caller, await this.threads.route(routeId))) throw new AppError('NOT_FOUND');
  }
}
