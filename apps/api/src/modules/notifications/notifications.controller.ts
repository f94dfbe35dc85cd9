import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import { Controller, Header, Req, type RawBodyRequest } from '@nestjs/common';
import type { Request } from 'express';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { NotificationsService } from './services/notifications.service.ts';
import { WebhookService } from './services/webhook.service.ts';

@Controller()
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly webhook: WebhookService,
  ) {}

  @Endpoint(notificationsApi.resend)
  resend(@Input() { params }: In<typeof notificationsApi.resend>) {
    return this.notifications.resend(params.id);
  }

  @Endpoint(notificationsApi.verifyWebhook)
  @Header('Content-Type', 'text/plain')
  verifyWebhook(@Input() { query }: In<typeof notificationsApi.verifyWebhook>) {
    return this.webhook.answerChallenge(query['hub.verify_token'], query['hub.challenge']);
  }

  @Endpoint(notificationsApi.receiveWebhook)
  receiveWebhook(@Req() request: RawBodyRequest<Request>) {
    return this.webhook.receive(request);
  }
}
