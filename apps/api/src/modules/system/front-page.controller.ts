import { systemApi } from '@drumbun/shared/contracts/system';
import { Controller, Header, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Config } from '../../common/config.ts';
import { browserLanguage } from '../../common/http/browser-language.ts';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { render } from '../../common/templates.ts';
import { FRONT_PAGE_WORDS } from './front-page-words.ts';

@Controller()
export class FrontPageController {
  constructor(private readonly config: Config) {}

  @Endpoint(systemApi.frontPage)
  @Header('Vary', 'Accept-Language')
  page(@Input() { query }: In<typeof systemApi.frontPage>, @Req() request: Request) {
    const language = query.lang ?? browserLanguage(request);
    return render('front-page', {
      ...FRONT_PAGE_WORDS[language],
      language,
      supportEmail: this.config.env.SUPPORT_EMAIL,
    });
  }
}
