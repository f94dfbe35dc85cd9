import { createSecretKey, type KeyObject } from 'node:crypto';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import { Clock } from '../../../common/clock.ts';
import { Config } from '../../../common/config.ts';

interface Claims {
  access: { companyId: string; sessionId: string };
  refresh: { companyId: string; sessionId: string; generation: number };
}
type Purpose = keyof Claims;

export const LIFETIME_MINUTES: Record<Purpose, number> = { access: 15, refresh: 90 * 24 * 60 };

/** Signed tokens. One made for one purpose is worthless for any other. */
@Injectable()
export class TokensService {
  private readonly key: KeyObject;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(config.env.AUTH_SECRET, 'utf8');
  }

  sign<P extends Purpose>(purpose: P, claims: Claims[P]): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(addMinutes(this.clock.now(), LIFETIME_MINUTES[purpose]))
      .sign(this.key);
  }

  async verify<P extends Purpose>(purpose: P, token: string): Promise<Claims[P]> {
    try {
      const { payload } = await jwtVerify<Claims[P]>(token, this.key, {
        algorithms: ['HS256'],
        audience: purpose,
        currentDate: this.clock.now(),
      });
      return payload;
    } catch {
      throw new AppError('UNAUTHENTICATED');
    }
  }
}
