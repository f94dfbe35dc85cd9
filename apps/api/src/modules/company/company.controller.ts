import { companyApi } from '@drumbun/shared/contracts/company';
import { Controller, Header, StreamableFile } from '@nestjs/common';
import { Endpoint, Input, type In } from '../../common/http/endpoint.ts';
import { CompanyService } from './services/company.service.ts';
import { LogosService } from './services/logos.service.ts';

@Controller()
export class CompanyController {
  constructor(
    private readonly company: CompanyService,
    private readonly logos: LogosService,
  ) {}

  @Endpoint(companyApi.get)
  get() {
    return this.company.get();
  }

  @Endpoint(companyApi.logo)
  @Header('Cache-Control', 'public, max-age=86400')
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  async logo(@Input() { params }: In<typeof companyApi.logo>) {
    return new StreamableFile(await this.logos.read(params.companyId, params.id), {
      type: 'image/png',
    });
  }
}
