import { photosApi } from '@drumbun/shared/contracts/photos';
import { Controller, Header, StreamableFile } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { PhotosService } from './services/photos.service.ts';

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Endpoint(photosApi.upload)
  @OwnTransactions()
  upload(@SignedIn() caller: Caller, @Input() { body, file }: In<typeof photosApi.upload>) {
    return this.photos.store(caller, body, file.buffer);
  }

  @Endpoint(photosApi.file)
  // A cached copy would outlive the purge.
  @Header('Cache-Control', 'no-store')
  async file(@SignedIn() caller: Caller, @Input() { params }: In<typeof photosApi.file>) {
    return new StreamableFile(await this.photos.read(caller, params.id), { type: 'image/jpeg' });
  }
}
