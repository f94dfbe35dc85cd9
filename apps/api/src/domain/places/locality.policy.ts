import { minBy } from 'es-toolkit';
import type { ReadAddress } from './address-reader.ts';
import { countyOfPostcode, romanianCounty } from './counties.ts';
import { mentionsIn, type Mention, type Names } from './mentions.ts';
import { nameKey } from './names.ts';
import { COMMUNE_KM, kmOutside, type Town } from './town.ts';

/** The towns that an address may mean, largest first, and the one that it surely does. */
export interface TownMatch {
  candidates: Town[];
  town?: Town;
}

/** "Satu Mare" alone means the city, not one of the villages of that name. */
const OBVIOUS = { population: 10_000, timesLarger: 15 };

export function matchTown(address: ReadAddress, names: Names): TownMatch {
  const inField = mentionsInLocality(address, names);
  const mentions = [...inField, ...address.others.flatMap((phrase) => mentionsIn(phrase, names))];
  const places = mentions.filter(
    (mention) =>
      mention.role !== 'county' && (mention.role !== 'numbered' || inField.includes(mention)),
  );
  const subject = subjectAmong(
    places,
    inField,
    mentions.find(({ role }) => role === 'county'),
  );
  const counties = mentions
    .filter(({ role, key }) => role === 'county' || (role === 'plain' && key !== subject?.key))
    .map(({ key }) => key);
  const county = romanianCountyOf(address, counties);
  const inCounty = (towns: Town[]) =>
    county
      ? towns.filter((town) => town.county === county)
      : preferring(towns, (town) => counties.includes(nameKey(town.county ?? '')));

  if (!subject) {
    // "Mihai Eminescu 12" is a house in that village only if the county bears it out.
    const towns = inCounty(
      mentions.flatMap(({ role, towns }) => (role === 'numbered' ? towns : [])),
    );
    return county ? choose(towns, 'village') : { candidates: towns };
  }

  const around = places
    .filter(({ key, role }) => key !== subject.key && (role !== 'plain' || !romanianCounty(key)))
    .flatMap(({ towns }) => inCounty(towns));
  const kmAway = (town: Town) => Math.min(...around.map((other) => kmOutside(other, town)));
  const towns = inCounty(subject.towns);
  const beside = minBy(
    towns.filter((town) => kmAway(town) < COMMUNE_KM),
    kmAway,
  );
  if (beside) return { candidates: [beside], town: beside };

  // A village that we do not know lies close to its commune's seat.
  const seat = places.find(
    ({ role, key }) => (role === 'commune' || role === 'town') && key !== subject.key,
  );
  if (seat && around.length > 0) return choose(inCounty(seat.towns), seat.role);
  if (towns.length > 0) return choose(towns, subject.role);
  return { candidates: places.flatMap((place) => place.towns) };
}

/** The whole field is tried first, since a name may look like a phrase: Sat-Șugatag. */
function mentionsInLocality({ localityKey: key, locality }: ReadAddress, names: Names): Mention[] {
  const towns = names.townsNamed(key);
  if (towns.length > 0) return [{ role: 'plain', key, towns }];
  return locality.flatMap((phrase) => mentionsIn(phrase, names));
}

/** The most exact place that is named. The others only tell its namesakes apart. */
function subjectAmong(places: Mention[], inField: Mention[], stated?: Mention) {
  const typedAsLocality = preferring(places, (place) => inField.includes(place));
  // Beside another name, known or not, "Suceava" is the county, unless a different one is stated.
  const isTheCounty = (key: string) =>
    !!romanianCounty(key) && romanianCounty(key) === romanianCounty(stated?.key ?? key);
  const exact = preferring(
    typedAsLocality,
    ({ role, key }) => role !== 'plain' || !isTheCounty(key),
  );
  return (
    places.find(({ role }) => role === 'village') ??
    exact.find(({ towns }) => towns.length > 0) ??
    exact[0]
  );
}

function romanianCountyOf({ country, postcode }: ReadAddress, keys: string[]) {
  if (country && country !== 'RO') return undefined;
  return keys.map(romanianCounty).find(Boolean) ?? countyOfPostcode(postcode ?? '');
}

function choose(towns: Town[], role: Mention['role']): TownMatch {
  const candidates = towns.toSorted((a, b) => b.population - a.population);
  const [largest, next] = candidates;
  if (!largest || !next) return { candidates, town: largest };
  const isObvious =
    role !== 'village' &&
    role !== 'commune' &&
    largest.population >= Math.max(OBVIOUS.population, next.population * OBVIOUS.timesLarger);
  return { candidates, town: isObvious ? largest : undefined };
}

/** Those that pass, or all of them if none does. */
function preferring<Item>(items: Item[], passes: (item: Item) => boolean) {
  const passing = items.length > 1 ? items.filter(passes) : items;
  return passing.length > 0 ? passing : items;
}
