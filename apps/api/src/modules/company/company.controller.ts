import { companyApi } from '@drumbun/shared/contracts/company';
import { Controller } from '@nestjs/common';
import { Endpoint } from '../../common/http/endpoint.ts';
import { CompanyService } from './services/company.service.ts';

@Controller()
export class CompanyController {
  constructor(private readonly company: CompanyService) {}

  @Endpoint(companyApi.get)
  get() {
    return this.company.get();
  }
}
