import { messagesApi } from '@drumbun/shared/contracts/messages';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { MessagesService } from './services/messages.service.ts';

@Controller()
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Endpoint(messagesApi.threads)
  threads(@SignedIn() caller: Caller) {
    return this.messages.listThreads(caller);
  }

  @Endpoint(messagesApi.list)
  list(@SignedIn() caller: Caller, @Input() { params }: In<typeof messagesApi.list>) {
    return this.messages.list(caller, params.id);
  }

  @Endpoint(messagesApi.send)
  send(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof messagesApi.send>) {
    return this.messages.send(caller, params.id, body);
  }

  @Endpoint(messagesApi.markRead)
  markRead(@SignedIn() caller: Caller, @Input() { params, body }: In<typeof messagesApi.markRead>) {
    return this.messages.markRead(caller, params.id, body.messageId);
  }
}
