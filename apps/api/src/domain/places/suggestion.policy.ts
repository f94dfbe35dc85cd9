import type { Locality } from '@drumbun/shared/contracts/places';
import { romanianCounty } from './counties.ts';
import type { Gazetteer } from './gazetteer.ts';
import { nameKey } from './names.ts';
import type { Town } from './town.ts';

const USUAL_COUNT = 10;
const MAX_COUNT = 40;
const TITLE = /^(satul|sat|comuna|com|oras|mun|loc) /;

/** Towns whose name starts as typed. A county may follow the name: "poiana sv". */
export function suggestTowns(typed: string, gazetteers: Gazetteer[]): Town[] {
  const start = nameKey(typed).replace(TITLE, '');
  if (!start) return [];
  const matches = gazetteers.flatMap(({ towns }) =>
    towns.filter(
      (town) => town.keys.some((key) => key.startsWith(start)) || isWithCounty(town, start),
    ),
  );
  // A village's whole name outranks the start of a town's, and that a city's foreign name.
  const weigh = ({ keys: [own = '', ...others], population }: Town) => {
    if (own === start || others.includes(start)) return population + 50_000;
    return own.startsWith(start) ? population : population / 100;
  };
  const namesakes = matches.filter(({ keys }) => keys[0] === start).length;
  return matches
    .sort((a, b) => weigh(b) - weigh(a))
    .slice(0, Math.min(MAX_COUNT, Math.max(USUAL_COUNT, namesakes)));
}

function isWithCounty({ keys, county }: Town, typed: string) {
  const own = keys[0] ?? '';
  if (!county || typed[own.length] !== ' ' || !typed.startsWith(own)) return false;
  const rest = typed.slice(own.length + 1).replace(/^jud(etul)? /, '');
  return nameKey(county).startsWith(rest) || romanianCounty(rest) === county;
}

export const tellApart = (localities: Locality[], gazetteers: Gazetteer[]): Locality[] =>
  localities.map((locality) => {
    const gazetteer = gazetteers.find(({ country }) => country === locality.country);
    return { ...locality, name: gazetteer?.distinctNameOf(locality) ?? locality.name };
  });
