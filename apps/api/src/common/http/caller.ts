import type { Role } from '@drumbun/shared/contracts/common';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

export interface Caller {
  companyId: string;
  userId: string;
  sessionId: string;
  role: Role;
}

export const httpRequestOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<Request & { caller?: Caller }>();

export const SignedIn = createParamDecorator(
  (_: unknown, context) => httpRequestOf(context).caller,
);
