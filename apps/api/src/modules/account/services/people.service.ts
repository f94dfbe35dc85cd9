import type { NewUser, PasswordChange, User, UserChanges } from '@drumbun/shared/contracts/users';
import { AppError } from '@drumbun/shared/errors/app-error';
import { administers, drives } from '@drumbun/shared/rules/people';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { AccountMailsService } from '../../account-mails/services/account-mails.service.ts';
import { AuditRepository } from '../../audit/services/audit.repository.ts';
import { SessionsService } from '../../auth/services/sessions.service.ts';
import { StandingService } from '../../subscriptions/services/standing.service.ts';
import { PasswordsService } from '../../users/services/passwords.service.ts';
import { UsersService } from '../../users/services/users.service.ts';

@Injectable()
export class PeopleService {
  constructor(
    private readonly users: UsersService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly standing: StandingService,
    private readonly mails: AccountMailsService,
    private readonly audit: AuditRepository,
  ) {}

  async add(caller: Caller, person: NewUser): Promise<User> {
    const stored = (await this.users.listForChange()).find(({ id }) => id === person.id);
    if (stored) return stored;

    const user = await this.users.create(person);
    if (drives(user)) await this.standing.assertDriversFit(await this.standing.get());
    if (user.invited) await this.mails.send('invitation', user.id);
    await this.audit.record(caller, 'user_added', { subjectId: user.id, role: user.role });
    return user;
  }

  async change(caller: Caller, id: string, changes: UserChanges): Promise<User> {
    const everyone = await this.users.listForChange();
    const before = await this.users.get(id);
    const after = await this.users.update(before, changes);

    if (!everyone.some((user) => administers(user.id === id ? after : user)))
      throw new AppError('LAST_ADMIN');
    if (drives(after) && !drives(before))
      await this.standing.assertDriversFit(await this.standing.get());
    if (!after.active) await this.sessions.closeAllOf(id);

    const subject = { subjectId: id };
    if (after.role !== before.role)
      await this.audit.record(caller, 'role_changed', { ...subject, role: after.role });
    if (after.email !== before.email) await this.audit.record(caller, 'email_changed', subject);
    if (after.active !== before.active)
      await this.audit.record(
        caller,
        after.active ? 'user_reactivated' : 'user_deactivated',
        subject,
      );
    return after;
  }

  async invite(id: string) {
    const user = await this.users.get(id);
    await this.mails.send('invitation', user.id);
  }

  async setPassword(caller: Caller, id: string, password: string) {
    await this.passwords.set(id, password);
    await this.sessions.closeAllOf(id, caller.sessionId);
    await this.audit.record(caller, 'password_set', { subjectId: id });
  }

  async changeOwnPassword(caller: Caller, { currentPassword, password }: PasswordChange) {
    await this.passwords.assertKnows(caller.userId, currentPassword);
    await this.setPassword(caller, caller.userId, password);
  }

  async signOut(caller: Caller, id: string) {
    await this.sessions.closeAllOf(id, caller.sessionId);
    await this.audit.record(caller, 'signed_out', { subjectId: id });
  }
}
