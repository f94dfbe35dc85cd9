import { notificationsApi } from '@drumbun/shared/contracts/notifications';
import { Controller } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { NotificationsService } from './services/notifications.service.ts';

@Controller()
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Endpoint(notificationsApi.resend)
  resend(@Input() { params }: In<typeof notificationsApi.resend>) {
    return this.notifications.resend(params.id);
  }
}
