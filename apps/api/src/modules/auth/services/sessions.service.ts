import type { Session } from '@drumbun/shared/contracts/auth';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Injectable } from '@nestjs/common';
import { sub } from 'date-fns/sub';
import { Clock } from '../../../common/clock.ts';
import { Database } from '../../../common/database/database.ts';
import type { Caller } from '../../../common/http/caller.ts';
import { Jobs } from '../../../common/jobs.ts';
import { Tokens } from '../../../common/tokens.ts';
import { judgeRefresh } from '../../../domain/accounts/refresh.policy.ts';
import { UsersService } from '../../users/services/users.service.ts';
import { SessionsRepository, type SessionRow } from './sessions.repository.ts';

const ACCESS_LIFETIME = { minutes: 15 };
export const REFRESH_LIFETIME = { days: 90 };

@Injectable()
export class SessionsService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly tokens: Tokens,
    private readonly users: UsersService,
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.defineSweep('purge-sessions', '23 2 * * *', () =>
      db.transaction(() => repository.removeAll(sub(clock.now(), REFRESH_LIFETIME).toISOString())),
    );
  }

  async open(userId: string): Promise<Session> {
    return this.issue(await this.repository.insert({ userId, refreshedAt: this.clock.nowIso() }));
  }

  /** Asks the database each time, so that a deactivation or a new role applies at once. */
  async identify(accessToken: string): Promise<Caller> {
    const { companyId, sessionId } = this.tokens.verify('access', accessToken);
    const caller = await this.repository.findCaller(companyId, sessionId);
    if (!caller) throw new AppError('UNAUTHENTICATED');
    return caller;
  }

  async refresh(refreshToken: string): Promise<Session> {
    const { companyId, sessionId, generation } = this.tokens.verify('refresh', refreshToken);
    // Refused only after the transaction, which has to commit a revocation.
    const session = await this.db.transactionFor(companyId, () =>
      this.advance(sessionId, generation),
    );
    if (!session) throw new AppError('UNAUTHENTICATED');
    return session;
  }

  async close(refreshToken: string) {
    const { companyId, sessionId } = this.tokens.verify('refresh', refreshToken);
    await this.db.transactionFor(companyId, () => this.repository.remove(sessionId));
  }

  /** Signs a user out everywhere, except in the session that asked. */
  async closeAllOf(userId: string, keptSessionId?: string) {
    await this.repository.removeAllOf(userId, keptSessionId);
  }

  async closeAll() {
    await this.repository.removeAll();
  }

  private async advance(id: string, generation: number): Promise<Session | null> {
    const session = await this.repository.lock(id);
    if (!session || !(await this.repository.findCaller(session.companyId, id))) return null;

    switch (judgeRefresh(generation, session.generation)) {
      case 'rotate':
        return this.issue(
          await this.repository.update(id, {
            generation: generation + 1,
            refreshedAt: this.clock.nowIso(),
          }),
        );
      case 'repeat':
        return this.issue(session);
      case 'revoke':
        await this.repository.remove(id);
        return null;
    }
  }

  private async issue({
    companyId,
    id: sessionId,
    generation,
    userId,
  }: SessionRow): Promise<Session> {
    return {
      accessToken: this.tokens.sign('access', { companyId, sessionId }, ACCESS_LIFETIME),
      refreshToken: this.tokens.sign(
        'refresh',
        { companyId, sessionId, generation },
        REFRESH_LIFETIME,
      ),
      user: await this.users.get(userId),
    };
  }
}
