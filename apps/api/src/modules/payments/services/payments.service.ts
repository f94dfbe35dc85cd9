import { randomUUID } from 'node:crypto';
import type { NewPayment, Payment, ReversalFields } from '@drumbun/shared/contracts/payments';
import { AppError } from '@drumbun/shared/errors/app-error';
import { toMinor } from '@drumbun/shared/rules/money';
import { entryFor, likelyPayer, needsConfirmation } from '@drumbun/shared/rules/owed';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../../common/clock.ts';
import { found } from '../../../common/database/rows.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { placeOfPayment } from '../../../domain/money/collection.policy.ts';
import { creditedBy } from '../../../domain/money/credit.calculator.ts';
import { OrdersService } from '../../orders/services/orders.service.ts';
import { CollectorsRepository } from './collectors.repository.ts';
import { onlyDriverFor } from './own-money.ts';
import { PaymentsRepository } from './payments.repository.ts';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly repository: PaymentsRepository,
    private readonly collectors: CollectorsRepository,
    private readonly orders: OrdersService,
    private readonly clock: Clock,
  ) {}

  /** Oldest first. */
  ofOrders(orderIds: string[]): Promise<Payment[]> {
    return this.repository.ofOrders(orderIds);
  }

  withIds(ids: string[]): Promise<Payment[]> {
    return this.repository.withIds(ids);
  }

  async record(caller: Caller, payment: NewPayment): Promise<Payment> {
    const { id, orderId, routeId } = payment;
    // The lock makes two payments for one order see each other.
    const order = found(await this.orders.lockMany([orderId]));
    if (await this.repository.row(id)) return this.madeBy(caller, id);

    const earlier = await this.ofOrders([orderId]);
    const driverId =
      onlyDriverFor(caller) ?? (routeId && (await this.collectors.route(routeId)).driverId);
    const collectorId = driverId ?? caller.userId;
    const place = placeOfPayment({
      ...payment,
      collectorId,
      mustDrive: !!driverId,
      stops: await this.collectors.stopsOf(orderId, collectorId),
      likelyPayer: likelyPayer(order, earlier),
    });
    if (!payment.confirmed && needsConfirmation(order, earlier, place.paidBy, payment))
      throw new AppError('PAYMENT_NEEDS_CONFIRMATION');

    const { carriage, cod, credit } = entryFor(order, earlier, place.paidBy, payment);
    await this.enter({
      ...payment,
      ...place,
      takenById: caller.userId,
      carriageMinor: toMinor(carriage),
      codMinor: toMinor(cod),
      creditCarriageMinor: toMinor(credit.carriage),
      creditCodMinor: toMinor(credit.cod),
      creditCurrency: credit.currency,
      receivedAt: this.clock.nowIso(),
    });
    return this.madeBy(caller, id);
  }

  /** Dated today, so that a period already reported stays as it was. */
  async reverse(caller: Caller, reversesId: string, { id = randomUUID(), note }: ReversalFields) {
    const original = await this.repository.row(reversesId);
    if (!original) throw new AppError('NOT_FOUND');
    if (original.reversesId) throw new AppError('ALREADY_REVERSED');
    await this.orders.lockMany([original.orderId]);

    const { handedOverAt, clearedAt, paidOverAt, ...entry } = original;
    const now = this.clock.nowIso();
    await this.enter({
      ...entry,
      id,
      reversesId,
      note,
      takenById: caller.userId,
      carriageMinor: -entry.carriageMinor,
      codMinor: -entry.codMinor,
      creditCarriageMinor: -entry.creditCarriageMinor,
      creditCodMinor: -entry.creditCodMinor,
      recordedAt: now,
      receivedAt: now,
    });
    const [reversal] = await this.withIds([id]);
    if (reversal?.reversesId !== reversesId) throw new AppError('ALREADY_REVERSED');
    return reversal;
  }

  async setCleared(id: string, cleared: boolean): Promise<Payment> {
    const { method } = found(await this.withIds([id]));
    if (method !== 'transfer') throw new AppError('NOT_A_TRANSFER');
    await this.repository.tick([id], 'clearedAt', cleared ? this.clock.nowIso() : null);
    return found(await this.withIds([id]));
  }

  async setPaidOver(ids: string[], paidOver: boolean) {
    const at = paidOver ? this.clock.nowIso() : null;
    if ((await this.repository.tick(ids, 'paidOverAt', at)) !== new Set(ids).size)
      throw new AppError('NOT_FOUND');
  }

  private async enter(entry: Parameters<PaymentsRepository['insert']>[0]) {
    await this.repository.insert(entry);
    const all = await this.ofOrders([entry.orderId]);
    await this.orders.setCredited(entry.orderId, creditedBy(all), found(all).recordedAt);
  }

  /** Sending another person's id must not read their payment back. */
  private async madeBy({ userId }: Caller, id: string): Promise<Payment> {
    if ((await this.repository.row(id))?.takenById !== userId) throw new AppError('NOT_FOUND');
    return found(await this.withIds([id]));
  }
}
