import type { Currency } from '@drumbun/shared/contracts/common';
import type { Tariff, TariffFields } from '@drumbun/shared/contracts/tariffs';
import { rateFor } from '@drumbun/shared/rules/tariff';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { TariffsRepository } from './tariffs.repository.ts';

@Injectable()
export class TariffsService {
  constructor(
    private readonly repository: TariffsRepository,
    private readonly audit: AuditRepository,
  ) {}

  list(): Promise<Tariff[]> {
    return this.repository.list();
  }

  /** Reads the tariffs once, for pricing any number of orders. */
  async lookup() {
    const tariffs = await this.list();
    return (fromCountry: string, toCountry: string, currency: Currency) =>
      rateFor(tariffs, { fromCountry, toCountry, currency });
  }

  async create(caller: Caller, tariff: TariffFields & { id?: string }): Promise<Tariff> {
    await this.audit.record(caller, 'tariff_changed', { tariff });
    return this.repository.insertOnce(tariff);
  }

  async update(caller: Caller, id: string, fields: TariffFields): Promise<Tariff> {
    await this.audit.record(caller, 'tariff_changed', { tariff: fields });
    return this.repository.update(id, fields);
  }

  async remove(caller: Caller, id: string) {
    const tariff = await this.repository.remove(id);
    await this.audit.record(caller, 'tariff_removed', { tariff });
  }
}
