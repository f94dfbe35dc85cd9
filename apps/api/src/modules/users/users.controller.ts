import { usersApi } from '@drumbun/shared/contracts/users';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { UsersService } from './services/users.service.ts';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Endpoint(usersApi.list)
  list() {
    return this.users.list();
  }

  @Endpoint(usersApi.create)
  create(@Input() { body }: In<typeof usersApi.create>) {
    return this.users.create(body);
  }
}
