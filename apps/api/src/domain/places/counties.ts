import { nameKey } from './names.ts';

/** Romania's counties: number-plate code, name, and how their postcodes start. */
const COUNTIES = [
  ['AB', 'Alba', '51'],
  ['AG', 'Argeș', '11'],
  ['AR', 'Arad', '31'],
  ['B', 'București', '01', '02', '03', '04', '05', '06'],
  ['BC', 'Bacău', '60'],
  ['BH', 'Bihor', '41'],
  ['BN', 'Bistrița-Năsăud', '42'],
  ['BR', 'Brăila', '81'],
  ['BT', 'Botoșani', '71'],
  ['BV', 'Brașov', '50'],
  ['BZ', 'Buzău', '12'],
  ['CJ', 'Cluj', '40'],
  ['CL', 'Călărași', '91'],
  ['CS', 'Caraș-Severin', '32'],
  ['CT', 'Constanța', '90'],
  ['CV', 'Covasna', '52'],
  ['DB', 'Dâmbovița', '13'],
  ['DJ', 'Dolj', '20'],
  ['GJ', 'Gorj', '21'],
  ['GL', 'Galați', '80'],
  ['GR', 'Giurgiu', '08'],
  ['HD', 'Hunedoara', '33'],
  ['HR', 'Harghita', '53'],
  ['IF', 'Ilfov', '07'],
  ['IL', 'Ialomița', '92'],
  ['IS', 'Iași', '70'],
  ['MH', 'Mehedinți', '22'],
  ['MM', 'Maramureș', '43'],
  ['MS', 'Mureș', '54'],
  ['NT', 'Neamț', '61'],
  ['OT', 'Olt', '23'],
  ['PH', 'Prahova', '10'],
  ['SB', 'Sibiu', '55'],
  ['SJ', 'Sălaj', '45'],
  ['SM', 'Satu Mare', '44'],
  ['SV', 'Suceava', '72'],
  ['TL', 'Tulcea', '82'],
  ['TM', 'Timiș', '30'],
  ['TR', 'Teleorman', '14'],
  ['VL', 'Vâlcea', '24'],
  ['VN', 'Vrancea', '62'],
  ['VS', 'Vaslui', '73'],
] as const;

const BY_KEY = new Map<string, string>([
  ['bucharest', 'București'],
  ...COUNTIES.flatMap(([code, name]) =>
    [code, name, name.replace('â', 'î')].map((spelling) => [nameKey(spelling), name] as const),
  ),
]);
const BY_POSTCODE = new Map<string, string>(
  COUNTIES.flatMap(([, name, ...starts]) => starts.map((start) => [start, name] as const)),
);

/** The Romanian county whose name or code has this `nameKey`. */
export const romanianCounty = (key: string) => BY_KEY.get(key);

export const countyOfPostcode = (postcode: string) =>
  /^\d{6}$/.test(postcode) ? BY_POSTCODE.get(postcode.slice(0, 2)) : undefined;

/** Where addresses name GeoNames' second level (Kent, Torino) and not its first (England). */
const SECOND_LEVEL = new Set(['GB', 'IE', 'IT', 'ES', 'FR', 'BE']);
const TITLES =
  /^((Royal |Metropolitan |City and )?(Borough|County|District)|City|State|Provinc(e|ie|ia)|Província|Département)( (of|di|de la|des|de|du))? (de l'|d')?| county( borough)?$/i;

/** The county to show beside a locality, from its two GeoNames regions. */
export function countyAmong(country: string, first = '', second = ''): string | null {
  const name = ((SECOND_LEVEL.has(country) && second) || first).replace(TITLES, '');
  return (country === 'RO' ? romanianCounty(nameKey(name)) : name) || null;
}
