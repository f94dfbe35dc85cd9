import { createReadStream } from 'node:fs';
import { trackingApi } from '@drumbun/shared/contracts/tracking';
import { Controller, Header, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { browserLanguage } from '../../common/http/browser-language.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { TrackingService } from './services/tracking.service.ts';

const FONTS = new URL('../../../assets/fonts/', import.meta.url);

@Controller()
export class TrackingController {
  constructor(private readonly tracking: TrackingService) {}

  @Endpoint(trackingApi.page)
  @Header('Cache-Control', 'no-store')
  @Header('X-Robots-Tag', 'noindex, nofollow')
  async page(
    @Input() { params, query }: In<typeof trackingApi.page>,
    @Res({ passthrough: true }) response: Response,
  ) {
    const language = query.lang ?? browserLanguage(response.req);
    const page = await this.tracking.page(params.trackingToken, language);
    response.status(page.status);
    return page.html;
  }

  @Endpoint(trackingApi.font)
  @Header('Cache-Control', 'public, max-age=31536000, immutable')
  font(@Input() { params }: In<typeof trackingApi.font>) {
    return new StreamableFile(createReadStream(new URL(params.file, FONTS)), {
      type: 'font/woff2',
    });
  }
}
