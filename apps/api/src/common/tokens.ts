import { createSecretKey, type KeyObject } from 'node:crypto';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import { Clock } from './clock.ts';
import { Config } from './config.ts';

interface Claims {
  access: { companyId: string; sessionId: string };
  refresh: { companyId: string; sessionId: string; generation: number };
  confirmation: { companyId: string };
  /** `stamp` changes with the password, so that the link works once. */
  password: { companyId: string; userId: string; stamp: string };
  restoration: { companyId: string; requestedAt: string };
}
type Purpose = keyof Claims;

/** Signed tokens. One made for one purpose is worthless for any other. */
@Injectable()
export class Tokens {
  /** Given plain text, the library would try it as a public key first, for every token. */
  private readonly key: KeyObject;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(Buffer.from(config.env.AUTH_SECRET));
  }

  sign<P extends Purpose>(purpose: P, claims: Claims[P], lifetime: Duration): string {
    const exp = getUnixTime(add(this.clock.now(), lifetime));
    return jwt.sign({ ...claims, exp }, this.key, { audience: purpose, noTimestamp: true });
  }

  verify<P extends Purpose>(purpose: P, token: string): Claims[P] {
    try {
      return jwt.verify(token, this.key, {
        algorithms: ['HS256'],
        audience: purpose,
        clockTimestamp: getUnixTime(this.clock.now()),
      }) as Claims[P];
    } catch {
      throw new AppError(
        purpose === 'access' || purpose === 'refresh' ? 'UNAUTHENTICATED' : 'LINK_EXPIRED',
      );
    }
  }
}
