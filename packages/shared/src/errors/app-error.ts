import { describeError, type ErrorCode, type ErrorDetails } from './catalogue.ts';

/** A refusal that users may see. The server throws it; the app's client throws it again. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(describeError(code, 'en', details));
    this.code = code;
    this.details = details;
  }
}
