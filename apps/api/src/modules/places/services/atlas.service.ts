import type { Located } from '@drumbun/shared/contracts/places';
import { Injectable } from '@nestjs/common';
import { uniq } from 'es-toolkit';
import {
  districtOf,
  isFullUkPostcode,
  type ReadAddress,
} from '../../../domain/places/address-reader.ts';
import { namesOfAll, type Gazetteer } from '../../../domain/places/gazetteer.ts';
import { matchTown } from '../../../domain/places/locality.policy.ts';
import { decidePlace, type PostalPoint } from '../../../domain/places/place.policy.ts';
import { tellApart } from '../../../domain/places/suggestion.policy.ts';
import { bundledCountries, bundledPlaces, townNearest } from './bundled-places.ts';
import { ImportedPlacesRepository } from './imported-places.repository.ts';

/** Public knowledge of places: the bundled data, with whatever the operator imported laid over it. */
@Injectable()
export class AtlasService {
  private readonly extended = new Map<string, { importedAt: string; gazetteer: Gazetteer }>();

  constructor(private readonly imported: ImportedPlacesRepository) {}

  async find(addresses: ReadAddress[]): Promise<Located[]> {
    const postalPointOf = await this.postalPoints(addresses);
    const byCountry = new Map<string | null, Gazetteer[]>();
    const found: Located[] = [];
    for (const address of addresses) {
      const { country } = address;
      const gazetteers = byCountry.get(country) ?? (await this.gazetteers(country));
      byCountry.set(country, gazetteers);
      const match = matchTown(address, namesOfAll(gazetteers));
      const { place, candidates } = decidePlace(match, postalPointOf(address));
      found.push({ place, candidates: tellApart(candidates, gazetteers) });
    }
    return found;
  }

  /** That of one country, or without one, those of all. A new import is noticed here. */
  async gazetteers(only?: string | null): Promise<Gazetteer[]> {
    const imports = await this.imported.imports();
    const countries = only
      ? [only]
      : uniq([...bundledCountries(), ...imports].map((each) => each.country));
    for (const { country, importedAt, localities } of imports) {
      const isCurrent = this.extended.get(country)?.importedAt === importedAt;
      if (isCurrent || localities === 0 || !countries.includes(country)) continue;
      const gazetteer = bundledPlaces(country).gazetteer.extendedBy(
        await this.imported.localitiesOf(country),
        (point) => townNearest(point, country),
      );
      this.extended.set(country, { importedAt, gazetteer });
    }
    return countries.map(
      (country) => (this.extended.get(country) ?? bundledPlaces(country)).gazetteer,
    );
  }

  private async postalPoints(addresses: ReadAddress[]) {
    const codes = addresses.flatMap(({ country, postcode }) =>
      country && postcode ? [postcode, districtOf(country, postcode)] : [],
    );
    const rows = codes.length > 0 ? await this.imported.postcodes(uniq(codes)) : [];
    const imported = new Map(rows.map((row) => [row.country + row.code, row]));

    return ({ country, postcode }: ReadAddress): PostalPoint | undefined => {
      if (!country || !postcode) return undefined;
      const district = districtOf(country, postcode);
      const exact = imported.get(country + postcode);
      const point =
        exact ??
        imported.get(country + district) ??
        bundledPlaces(country).postalAreas.get(district);
      if (!point) return undefined;
      const precision = exact && isFullUkPostcode(postcode) ? 'postcode' : 'district';
      return { lat: point.lat, lon: point.lon, precision, nearest: townNearest(point, country) };
    };
  }
}
