import type { Point } from '@drumbun/shared/contracts/common';
import type { Locality } from '@drumbun/shared/contracts/places';
import { groupBy, minBy, once, uniq } from 'es-toolkit';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { romanianCounty } from './counties.ts';
import type { Names } from './mentions.ts';
import { nameKey } from './names.ts';
import { COMMUNE_KM, kmOutside, type Town } from './town.ts';

const CITY_POPULATION = 80_000;
const SAME_TOWN_KM = 6;

export type ImportedTown = Omit<Town, 'timeZone'>;

/** One country's towns, by name and by position. Each index is built when first used. */
export class Gazetteer implements Names {
  private readonly cities: Town[];

  /** `towns` come largest first. */
  constructor(
    readonly country: string,
    readonly towns: Town[],
  ) {
    this.cities = towns.filter((town) => town.population >= CITY_POPULATION);
  }

  private readonly byKey = once(() => {
    const index = new Map<string, Town[]>();
    for (const town of this.towns) {
      for (const key of town.keys) index.set(key, [...(index.get(key) ?? []), town]);
    }
    return index;
  });

  private readonly counties = once(
    () => new Set(uniq(this.towns.map((town) => town.county ?? '')).map(nameKey)),
  );

  private readonly positions = once(() => {
    const index = new KDBush(this.towns.length);
    for (const { lon, lat } of this.towns) index.add(lon, lat);
    return index.finish();
  });

  townsNamed(key: string) {
    return this.byKey().get(key) ?? [];
  }

  isCounty(key: string) {
    // Bucharest's code, B, is far more often a staircase.
    if (this.country === 'RO') return key.length > 1 && romanianCounty(key) !== undefined;
    return this.counties().has(key) || /^\w+shire$/.test(key);
  }

  /** The city that a point lies in, rather than its borough; or else the place whose edge is closest. */
  townAt(point: Point): Town | undefined {
    const city = this.cities.find((each) => kmOutside(each, point) < 0);
    if (city) return city;
    const closest = this.towns[around(this.positions(), point.lon, point.lat, 1)[0] ?? -1];
    return closest && minBy([closest, ...this.cities], (each) => kmOutside(each, point));
  }

  /** Namesakes within a county each get a neighbour's name, which also finds them: "Frasin (Holda)". */
  distinctNameOf({ name, county, lon, lat }: Locality): string {
    const inCounty = (key: string) => this.townsNamed(key).filter((town) => town.county === county);
    const own = nameKey(name);
    if (inCounty(own).filter(({ keys }) => keys[0] === own).length < 2) return name;
    const isLandmark = (index: number) => {
      const key = this.towns[index]?.keys[0] ?? '';
      return this.townsNamed(key).length === 1 && inCounty(key).length === 1 && !this.isCounty(key);
    };
    const landmark =
      this.towns[around(this.positions(), lon, lat, 1, COMMUNE_KM, isLandmark)[0] ?? -1];
    return landmark ? `${name} (${landmark.name})` : name;
  }

  /** With those imported towns that it lacks. `neighbourOf` lends what their file did not say. */
  extendedBy(imported: ImportedTown[], neighbourOf: (point: Point) => Town): Gazetteer {
    const byName = groupBy(imported, (town) => `:${town.keys[0]}`);
    const added = Object.values(byName).flatMap((namesakes) => {
      const known = this.townsNamed(namesakes[0]?.keys[0] ?? '');
      const fresh: Town[] = [];
      for (const town of namesakes) {
        // Two sources can place one village far apart.
        const isAlone = namesakes.filter(({ county }) => county === town.county).length === 1;
        const isSame = (other: Town) =>
          kmOutside(other, town) < SAME_TOWN_KM || (isAlone && other.county === town.county);
        if (known.some(isSame) || fresh.some(isSame)) continue;
        const { county, timeZone } = neighbourOf(town);
        fresh.push({ ...town, county: town.county ?? county, timeZone });
      }
      return fresh;
    });
    return new Gazetteer(this.country, [...this.towns, ...added]);
  }
}

export const namesOfAll = (gazetteers: Gazetteer[]): Names => ({
  townsNamed: (key) => gazetteers.flatMap((gazetteer) => gazetteer.townsNamed(key)),
  isCounty: (key) => gazetteers.some((gazetteer) => gazetteer.isCounty(key)),
});
