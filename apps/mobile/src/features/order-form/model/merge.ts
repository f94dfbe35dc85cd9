type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The newer values, except wherever the user has typed over the older ones. */
export function keepingTyped<Values>(older: Values, typed: Values, newer: Values): Values {
  if (JSON.stringify(older) === JSON.stringify(typed)) return newer;
  if (!hasFields(older) || !hasFields(typed) || !hasFields(newer)) return typed;
  return Object.fromEntries(
    Object.keys({ ...newer, ...typed }).map((key) => [
      key,
      keepingTyped(older[key], typed[key], newer[key]),
    ]),
  ) as Values;
}
