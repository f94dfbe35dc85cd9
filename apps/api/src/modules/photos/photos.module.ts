import { Module } from '@nestjs/common';
import { PhotosController } from './photos.controller.ts';
import { PhotosRepository } from './services/photos.repository.ts';
import { PhotosService } from './services/photos.service.ts';

@Module({
  controllers: [PhotosController],
  providers: [PhotosRepository, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
