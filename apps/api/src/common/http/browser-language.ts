import type { Language } from '@drumbun/shared/contracts/common';
import type { Request } from 'express';

export const browserLanguage = (request: Request): Language =>
  request.acceptsLanguages('ro', 'en') === 'ro' ? 'ro' : 'en';
