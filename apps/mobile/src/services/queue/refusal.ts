import { AppError } from '@drumbun/shared/errors/app-error';
import { ERRORS } from '@drumbun/shared/errors/catalogue';

export type Refusal = Pick<AppError, 'code' | 'details'>;

/** A 401 counts as passing: what a user queued waits for them to sign in again. */
export const isPassing = (status: number) => status >= 500 || [401, 408, 429].includes(status);

/** Our server's final no, or undefined for its yes. Whatever is worth another try is thrown. */
export async function refusalTo(call: Promise<unknown>): Promise<Refusal | undefined> {
  try {
    await call;
    return undefined;
  } catch (error) {
    if (!(error instanceof AppError) || isPassing(ERRORS[error.code].status)) throw error;
    return { code: error.code, details: error.details };
  }
}
