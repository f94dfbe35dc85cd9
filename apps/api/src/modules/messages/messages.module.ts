import { Module } from '@nestjs/common';
import { PushesModule } from '../pushes/pushes.module.ts';
import { MessagesController } from './messages.controller.ts';
import { MessagesRepository } from './services/messages.repository.ts';
import { MessagesService } from './services/messages.service.ts';
import { ThreadsRepository } from './services/threads.repository.ts';

@Module({
  imports: [PushesModule],
  controllers: [MessagesController],
  providers: [MessagesRepository, MessagesService, ThreadsRepository],
})
export class MessagesModule {}
