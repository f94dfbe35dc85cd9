import { usersApi } from '@drumbun/shared/contracts/users';
import { Controller, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { UsersService } from '../users/services/users.service.ts';
import { PeopleService } from './services/people.service.ts';

@Controller()
export class PeopleController {
  constructor(
    private readonly users: UsersService,
    private readonly people: PeopleService,
  ) {}

  @Endpoint(usersApi.list)
  list() {
    return this.users.list();
  }

  @Endpoint(usersApi.create)
  create(@SignedIn() caller: Caller, @Input() { body }: In<typeof usersApi.create>) {
    return this.people.add(caller, body);
  }

  @Endpoint(usersApi.update)
  update(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof usersApi.update>) {
    return this.people.change(caller, params.id, body);
  }

  @Endpoint(usersApi.setPassword)
  setPassword(
    @SignedIn() caller: Caller,
    @Input() { params, body }: In<typeof usersApi.setPassword>,
  ) {
    return this.people.setPassword(caller, params.id, body.password);
  }

  @Endpoint(usersApi.signOut)
  signOut(@SignedIn() caller: Caller, @Input() { params }: In<typeof usersApi.signOut>) {
    return this.people.signOut(caller, params.id);
  }

  @Endpoint(usersApi.invite)
  @UseGuards(ThrottlerGuard)
  invite(@Input() { params }: In<typeof usersApi.invite>) {
    return this.people.invite(params.id);
  }

  @Endpoint(usersApi.updateProfile)
  updateProfile(@SignedIn() caller: Caller, @Input() { body }: In<typeof usersApi.updateProfile>) {
    return this.people.change(caller, caller.userId, body);
  }

  @Endpoint(usersApi.changePassword)
  @UseGuards(ThrottlerGuard)
  changePassword(
    @SignedIn() caller: Caller,
    @Input() { body }: In<typeof usersApi.changePassword>,
  ) {
    return this.people.changeOwnPassword(caller, body);
  }
}
