import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../../../common/database/database.ts';
import { ERASED } from '../../../domain/privacy/erasure.policy.ts';

/** A national number's last digits, which every spelling of it shares. */
const SIGNIFICANT_DIGITS = 9;

/** Erasure is the one task that writes to other modules' tables. */
@Injectable()
export class CustomerTracesRepository {
  constructor(private readonly db: Database) {}

  async erase(phone: string, orderIds: string[], mentions: string[]) {
    const ofOrders = sql`order_id = any(${sql.param(orderIds)})`;
    const theirRoutes = sql`(select route_id from stops where ${ofOrders})`;
    const namesThem = (column: string) => sql`(
      strpos(regexp_replace(${sql.identifier(column)}, '[^0-9]', '', 'g'), ${phone.slice(-SIGNIFICANT_DIGITS)}) > 0
      or route_id in ${theirRoutes} and exists (
        select from unnest(${sql.param(mentions)}::text[]) as mention
        where strpos(lower(${sql.identifier(column)}), lower(mention)) > 0))`;

    const steps = [
      sql`delete from contacts where phone = ${phone}`,
      sql`delete from photos where ${ofOrders}`,
      sql`update order_events set data = data - 'note' - 'receiverName' where ${ofOrders}`,
      sql`update payments set note = null where ${ofOrders}`,
      // About 10 km: the route's history can still be drawn, and shows no door.
      sql`update stops set lat = round(lat::numeric, 1), lon = round(lon::numeric, 1)
        where ${ofOrders} and side is not null`,
      sql`update stops set travel = travel || '{"key": null}' where route_id in ${theirRoutes}`,
      sql`update routes set end_travel = end_travel || '{"key": null}' where id in ${theirRoutes}`,
      sql`update messages set text = ${ERASED} where ${namesThem('text')}`,
      sql`delete from pushes where ${namesThem('body')}`,
    ];
    for (const step of steps) await this.db.tx.execute(step);
  }
}
