import { subtle, type webcrypto } from 'node:crypto';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { jwtVerify, SignJWT } from 'jose';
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
  /** Given any other kind of key, jose would import it again for every token. */
  private readonly key: Promise<webcrypto.CryptoKey>;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    this.key = subtle.importKey(
      'raw',
      Buffer.from(config.env.AUTH_SECRET),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  }

  async sign<P extends Purpose>(
    purpose: P,
    claims: Claims[P],
    lifetime: Duration,
  ): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(add(this.clock.now(), lifetime))
      .sign(await this.key);
  }

  async verify<P extends Purpose>(purpose: P, token: string): Promise<Claims[P]> {
    try {
      const { payload } = await jwtVerify<Claims[P]>(token, await this.key, {
        algorithms: ['HS256'],
        audience: purpose,
        currentDate: this.clock.now(),
      });
      return payload;
    } catch {
      throw new AppError(
        purpose === 'access' || purpose === 'refresh' ? 'UNAUTHENTICATED' : 'LINK_EXPIRED',
      );
    }
  }
}
