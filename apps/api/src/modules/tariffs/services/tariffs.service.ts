import type { Currency } from '@drumbun/shared/contracts/common';
import { rateFor } from '@drumbun/shared/rules/tariff';
import { Injectable } from '@nestjs/common';
import { TariffsRepository } from './tariffs.repository.ts';

@Injectable()
export class TariffsService {
  constructor(private readonly repository: TariffsRepository) {}

  /** Reads the tariffs once, for pricing any number of orders. */
  async lookup() {
    const tariffs = await this.repository.list();
    return (fromCountry: string, toCountry: string, currency: Currency) =>
      rateFor(tariffs, { fromCountry, toCountry, currency });
  }
}
