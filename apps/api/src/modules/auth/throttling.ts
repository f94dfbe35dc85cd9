import { email } from '@drumbun/shared/contracts/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { Clock } from '../../common/clock.ts';
import { Database } from '../../common/database/database.ts';
import { ThrottlesRepository } from './services/throttles.repository.ts';

/** For calls that check a password or send an email. */
export const throttling = ThrottlerModule.forRootAsync({
  inject: [Database, Clock],
  useFactory: (db: Database, clock: Clock) => ({
    storage: new ThrottlesRepository(db, clock),
    // The tight limit is per account, since drivers on one mobile network share an address.
    throttlers: [
      {
        name: 'account',
        ttl: minutes(1),
        limit: 10,
        getTracker: ({ caller, body, ip }) =>
          caller?.userId ?? email.safeParse(body?.email).data ?? ip,
      },
      { name: 'address', ttl: minutes(1), limit: 600 },
    ],
  }),
});
