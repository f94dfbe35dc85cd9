import { privacyApi } from '@drumbun/shared/contracts/privacy';
import { Controller, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { AuditRepository } from '../audit/services/audit.repository.ts';
import { CompanyDataService } from './services/company-data.service.ts';
import { CustomerDataService } from './services/customer-data.service.ts';

@Controller()
export class PrivacyController {
  constructor(
    private readonly company: CompanyDataService,
    private readonly customers: CustomerDataService,
    private readonly audit: AuditRepository,
  ) {}

  @Endpoint(privacyApi.exportCompany)
  @OwnTransactions()
  exportCompany(@SignedIn() caller: Caller) {
    return this.company.export(caller);
  }

  @Endpoint(privacyApi.deleteCompany)
  @UseGuards(ThrottlerGuard)
  deleteCompany(
    @SignedIn() caller: Caller,
    @Input() { body }: In<typeof privacyApi.deleteCompany>,
  ) {
    return this.company.requestDeletion(caller, body.password);
  }

  @Endpoint(privacyApi.exportCustomer)
  exportCustomer(
    @SignedIn() caller: Caller,
    @Input() { body }: In<typeof privacyApi.exportCustomer>,
  ) {
    return this.customers.export(caller, body.phone);
  }

  @Endpoint(privacyApi.eraseCustomer)
  eraseCustomer(
    @SignedIn() caller: Caller,
    @Input() { body }: In<typeof privacyApi.eraseCustomer>,
  ) {
    return this.customers.erase(caller, body.phone);
  }

  @Endpoint(privacyApi.log)
  log(@Input() { query }: In<typeof privacyApi.log>) {
    return this.audit.page(query.cursor);
  }
}
