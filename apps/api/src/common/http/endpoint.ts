import {
  INPUT_PARTS,
  type Contract,
  type ParsedRequestOf,
  type ResponseOf,
} from '@drumbun/shared/contracts/endpoint';
import { AppError } from '@drumbun/shared/errors/app-error';
import { describeError } from '@drumbun/shared/errors/catalogue';
import { explainIssue } from '@drumbun/shared/errors/issues';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { omitBy } from 'es-toolkit';
import type { z } from 'zod';
import { httpRequestOf } from './caller.ts';

const CONTRACT = Symbol('contract');
const OWN_TRANSACTIONS = Symbol('own transactions');

type Answer<C extends Contract> = C['response'] extends 'raw'
  ? unknown
  : ResponseOf<C> extends null
    ? Promise<void>
    : Promise<ResponseOf<C>> | ResponseOf<C>;

/** A handler's validated request. */
export type In<C extends Contract> = ParsedRequestOf<C> &
  (C extends { upload: object } ? { file: Express.Multer.File } : unknown);

/** Binds a method to its contract: path, roles, input and, at compile time, the answer. */
export function Endpoint<C extends Contract>(contract: C) {
  const { path, method } = contract;
  const bind = applyDecorators(
    RequestMapping({ path, method: RequestMethod[method] }),
    HttpCode(200),
    SetMetadata(CONTRACT, contract),
  );
  return <Handler extends (...args: never[]) => Answer<C>>(
    target: object,
    key: string,
    descriptor: TypedPropertyDescriptor<Handler>,
  ) => bind(target, key, descriptor);
}

/** A signed-in call runs in one transaction, read-only for a GET. Slow ones opt out with this. */
export const OwnTransactions = () => SetMetadata(OWN_TRANSACTIONS, true);

export const contractOf = (handler: object) =>
  Reflect.getMetadata(CONTRACT, handler) as Contract | undefined;
export const ownsTransactions = (handler: object) => Reflect.hasMetadata(OWN_TRANSACTIONS, handler);

export const Input = createParamDecorator((_: unknown, context: ExecutionContext) => {
  const request = httpRequestOf(context);
  const contract = contractOf(context.getHandler());
  if (contract?.upload && !request.file) {
    throw new AppError('INVALID', {
      fields: [{ path: 'file', code: 'REQUIRED', message: describeError('REQUIRED', 'en') }],
    });
  }
  const { 'content-length': length, 'transfer-encoding': chunked } = request.headers;
  // Taken for an empty one, an unread body would be answered with success and have no effect.
  if (contract?.body && !request.body && (chunked || Number(length)))
    throw new AppError('NOT_JSON');

  // In `?tab=&q=`, as forms and scripts write it, a blank is a parameter left out.
  const query = omitBy(request.query, (value) => value === '');
  const given = { params: request.params, body: request.body as unknown, query };
  const parts = INPUT_PARTS.map((part) => {
    const schema = contract?.[part];
    return [part, schema && validated(schema, given[part] ?? {})];
  });
  return { file: request.file, ...Object.fromEntries(parts) };
});

function validated(schema: z.ZodType, value: unknown) {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const fields = result.error.issues.slice(0, 50).map((issue) => {
    const { code, details } = explainIssue(issue);
    return {
      path: issue.path.join('.'),
      code,
      details,
      message: describeError(code, 'en', details),
    };
  });
  throw new AppError('INVALID', { fields });
}
