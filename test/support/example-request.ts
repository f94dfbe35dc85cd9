import { randomUUID } from 'node:crypto';
import { INPUT_PARTS, type Contract } from '@drumbun/shared/contracts/endpoint';
import { camelCase, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { uniquePlate } from './day-plans.ts';
import { parcelPicture } from './photos.ts';

type Schema = z.core.JSONSchema.JSONSchema;
type Ids = Record<string, string | undefined>;

/** Text that has to mean something, by its field's name. */
const TEXTS: [RegExp, () => string | undefined][] = [
  [/phone$|^(sender|recipient)$/i, () => '+40740000999'],
  [/email$/i, () => `${randomUUID()}@example.com`],
  [/country$/i, () => 'RO'],
  [/password$/i, () => 'not their password'],
  [/^plate$/, uniquePlate],
  [/^brandColor$/, () => '#112233'],
  [/^timeZone$/, () => 'Europe/London'],
  [/^(cursor|hsCode|mapping|fixes)$/, () => undefined],
];

/**
 * A valid request for any contract, whose ids point at the given records: `/orders/:id` and
 * `orderIds` both take `ids.order`. It throws on an id that it has no record for.
 */
export async function exampleRequest(contract: Contract, ids: Ids) {
  const idOf = (word: string) => {
    if (!ids[word]) throw new Error(`${contract.path} needs a "${word}": add one to busyCompany`);
    return ids[word];
  };
  const pathWord = camelCase(/([\w-]+?)s?(?:\/:\w+)?\/:id/.exec(contract.path)?.[1] ?? '');

  function example(schema: Schema, name: string, inPath: boolean): unknown {
    const choice = (schema.anyOf ?? schema.oneOf)?.[0];
    if (choice) return example(choice, name, inPath);
    // The one action that any stop takes, and the one that reads `depotId`.
    if (name === 'action') return 'depot';
    if (schema.enum || 'const' in schema) return schema.const ?? schema.enum?.[0];
    if (name === 'id') return inPath ? idOf(pathWord) : randomUUID();

    switch ([schema.type].flat()[0]) {
      case 'object':
        return mapValues(schema.properties ?? {}, (field, key) =>
          example(field as Schema, key, inPath),
        );
      case 'array':
        return [example(schema.items as Schema, name, inPath)];
      case 'boolean':
        return true;
      case 'number':
      case 'integer':
        return { lat: 47.65, lon: 26.25 }[name] ?? Math.max(1, schema.minimum ?? 1);
    }
    const meaningful = TEXTS.find(([pattern]) => pattern.test(name));
    if (meaningful) return meaningful[1]();
    if (schema.format === 'uuid')
      return name === 'ids' ? randomUUID() : idOf(name.replace(/Ids?$/, ''));

    const moment = new Date(Date.now() + (name === 'to' ? 86_400_000 : 0)).toISOString();
    if (schema.format === 'date-time') return moment;
    if (schema.format === 'date') return moment.slice(0, 10);
    if (name === 'from' || name === 'to') return name === 'from' ? '08:00' : '20:00';
    return 'Pop';
  }

  const request: Record<string, unknown> = {};
  for (const part of INPUT_PARTS) {
    const schema = contract[part];
    if (!schema) continue;
    request[part] = example(
      z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
      part,
      part === 'params',
    );
    const { error } = schema.safeParse(request[part]);
    if (error) throw new Error(`No example for ${contract.path}: ${z.prettifyError(error)}`);
  }
  return { ...request, file: contract.upload && new Blob([new Uint8Array(await parcelPicture())]) };
}
