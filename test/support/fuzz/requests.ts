import { INPUT_PARTS, type Contract } from '@drumbun/shared/contracts/endpoint';
import { cloneDeep, get, set } from 'es-toolkit/compat';
import fc from 'fast-check';
import type { z } from 'zod';
import { awkwardText } from './texts.ts';

type Schema = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

const DAYS = ['2000-01-01', '2099-12-31', '2024-02-29', '2027-03-28', '2027-10-31'];
const FORMATS: Record<string, string[]> = {
  date: [...DAYS, '0000-01-01', '2027-02-30'],
  'date-time': [...DAYS, '9999-12-31'].flatMap((day) => [
    `${day}T00:00:00Z`,
    `${day}T23:59:59.999999Z`,
    `${day}T03:30:00-23:59`,
  ]),
};
/** Text whose schema cannot say what it means, by its field's name. */
const MEANINGS: [RegExp, string[]][] = [
  [/country$/i, ['GB', 'IE', 'MD', 'ZZ', 'ro']],
  [/^timeZone$/, ['Pacific/Kiritimati', 'utc', '+02:00', 'Etc/GMT+12', 'EET', 'Asia/Calcutta']],
  [/^cursor$/, ['0', '999999999', '9'.repeat(20), '2027-13-45T00:00:00.000Z_0']],
  [/^(from|to)$/, ['00:00', '03:30', '23:59']],
];
const JUNK = [null, true, -1, 0.5, 2 ** 31, 1e308, '', '\0', '\ud800', [], [null], {}, 'x'];

/** Every place in a request that holds a value, with its schema. */
function placesIn(schema: Schema, path: Path): [Path, Schema][] {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.flatMap((choice) => placesIn(choice, path));
  const inside = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    [path, schema],
    ...(inside as [string, Schema][]).flatMap(([key, field]) => placesIn(field, [...path, key])),
  ];
}

/** Values of the right kind, at the schema's limits and just past them. */
function edgesOf(schema: Schema, name: string, now: unknown, ids: string[]): fc.Arbitrary<unknown> {
  const { minimum: min = -1e15, maximum: max = 1e15, maxLength = 200, maxItems = 100 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case 'boolean':
      return fc.boolean();
    case 'number':
    case 'integer':
      return fc.constantFrom(min, max, max, max + 1, 0, 0.01, 1e-9, 2, 45);
    case 'array':
      return fc
        .constantFrom(0, 2, maxItems, maxItems + 1)
        .map((length) => Array(length).fill(get(now, 0)));
    case 'string': {
      const known = schema.format === 'uuid' ? ids : FORMATS[schema.format ?? ''];
      const meant = MEANINGS.find(([pattern]) => pattern.test(name))?.[1];
      if (known) return fc.constantFrom(...known);
      return meant ? fc.oneof(fc.constantFrom(...meant), awkwardText(9)) : awkwardText(maxLength);
    }
    default:
      return fc.constant(null);
  }
}

/** The example with a few values left out, pushed to a limit or broken. `ids` go where ids do. */
export function variationsOf(contract: Contract, example: object, ids: string[]) {
  const edits = INPUT_PARTS.flatMap((part) => {
    const schema = contract[part]?.toJSONSchema({ io: 'input', unrepresentable: 'any' });
    return (schema ? placesIn(schema, [part]).slice(1) : []).map(([path, field]) => {
      const edges = edgesOf(field, String(path.at(-1)), get(example, path), ids);
      // Half a surrogate pair cannot be written in an address.
      const junk = JUNK.filter((value) => part === 'body' || value !== '\ud800');
      const value = fc.oneof(edges, edges, edges, fc.constant(undefined), fc.constantFrom(...junk));
      return fc.tuple(fc.constant(path), value);
    });
  });
  if (edits.length === 0) return fc.constant(example);
  return fc
    .noBias(fc.array(fc.oneof(...edits), { maxLength: Math.min(3, Math.ceil(edits.length / 3)) }))
    .map((chosen) =>
      chosen.reduce(
        (request, [path, value]) => set(request, path, cloneDeep(value)),
        cloneDeep(example),
      ),
    );
}
