import { useCountryName } from '../../../i18n/countries';

const COUNTRY_OF_ZONE: Record<string, string> = {
  'Europe/Bucharest': 'RO',
  'Europe/Chisinau': 'MD',
  'Europe/London': 'GB',
  'Europe/Dublin': 'IE',
  'Europe/Lisbon': 'PT',
  'Europe/Madrid': 'ES',
  'Europe/Paris': 'FR',
  'Europe/Brussels': 'BE',
  'Europe/Amsterdam': 'NL',
  'Europe/Berlin': 'DE',
  'Europe/Vienna': 'AT',
  'Europe/Rome': 'IT',
  'Europe/Budapest': 'HU',
  'Europe/Warsaw': 'PL',
  'Europe/Sofia': 'BG',
  'Europe/Athens': 'GR',
};

/** The time zones on offer, named by country. One set through the API keeps its own name. */
export function useZones(current: string) {
  const countryName = useCountryName();
  const nameOf = (zone: string) => {
    const country = COUNTRY_OF_ZONE[zone];
    return country ? countryName(country) : zone;
  };
  const zones = new Set([current, ...Object.keys(COUNTRY_OF_ZONE)]);
  return {
    name: nameOf(current),
    options: [...zones].map((value) => ({ value, label: nameOf(value) })),
  };
}
