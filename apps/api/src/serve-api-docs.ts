import type { Contract } from '@drumbun/shared/contracts/endpoint';
import { ERRORS } from '@drumbun/shared/errors/catalogue';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { servedContracts } from './common/http/served-contracts.ts';

const refusal = z.object({
  success: z.literal(false),
  error: z.object({
    code: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    details: z.looseObject({}),
  }),
});

const schemaOf = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });

const jsonAnswer = (description: string, schema: z.ZodType) => ({
  description,
  content: { 'application/json': { schema: schemaOf(schema, 'output') as object } },
});

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? schemaOf(schema, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    in: place,
    required: required.includes(name),
  }));
}

function contentOf({ body = z.object({}), upload }: Contract) {
  const schema = schemaOf(body, 'input');
  if (!upload) return { 'application/json': { schema } };
  const file = { type: 'string', format: 'binary', maxLength: upload.maxBytes };
  return {
    'multipart/form-data': { schema: { ...schema, properties: { ...schema.properties, file } } },
  };
}

function operationOf(contract: Contract) {
  const { summary, path, access, params, query, body, upload, response } = contract;
  return {
    summary,
    tags: [path.split('/')[1] || 'site'],
    ...(access !== 'public' && {
      description: `For: ${access.join(', ')}`,
      security: [{ bearer: [] }],
    }),
    parameters: [...parametersOf(params, 'path'), ...parametersOf(query, 'query')],
    ...((body || upload) && { requestBody: { content: contentOf(contract) } }),
    responses: {
      200:
        response === 'raw'
          ? { description: 'A page, file or stream' }
          : jsonAnswer('Done', z.object({ success: z.literal(true), data: response })),
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

/** OpenAPI at /docs and /docs-json, made from the contracts when it is first asked for. */
export function serveApiDocs(app: INestApplication) {
  SwaggerModule.setup('docs', app, () => {
    const base = new DocumentBuilder().setTitle('Drumbun API').addBearerAuth().build();
    const byPath = groupBy(servedContracts(app), ({ path }) => path.replace(/:(\w+)/g, '{$1}'));
    return {
      ...base,
      components: { ...base.components, responses: { refusal: jsonAnswer('Refused', refusal) } },
      paths: mapValues(byPath, (contracts) =>
        Object.fromEntries(
          contracts.map((contract) => [contract.method.toLowerCase(), operationOf(contract)]),
        ),
      ),
    };
  });
}
