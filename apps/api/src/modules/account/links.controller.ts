import { linksApi } from '@drumbun/shared/contracts/account';
import { Controller, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { LinksService } from './services/links.service.ts';

@Controller()
export class LinksController {
  constructor(private readonly links: LinksService) {}

  @Endpoint(linksApi.confirmEmail)
  confirmEmail(@Input() { body }: In<typeof linksApi.confirmEmail>) {
    return this.links.confirmEmail(body.token);
  }

  @Endpoint(linksApi.requestReset)
  @UseGuards(ThrottlerGuard)
  requestReset(@Input() { body }: In<typeof linksApi.requestReset>) {
    return this.links.requestReset(body.email);
  }

  @Endpoint(linksApi.choosePassword)
  choosePassword(@Input() { body }: In<typeof linksApi.choosePassword>) {
    return this.links.choosePassword(body.token, body.password);
  }

  @Endpoint(linksApi.cancelDeletion)
  cancelDeletion(@Input() { body }: In<typeof linksApi.cancelDeletion>) {
    return this.links.cancelDeletion(body.token);
  }
}
