/** Where most senders and recipients live. */
export const HOME_COUNTRIES = ['RO', 'GB'] as const;

export const isHomeCountry = (code: string) => HOME_COUNTRIES.some((home) => home === code);
