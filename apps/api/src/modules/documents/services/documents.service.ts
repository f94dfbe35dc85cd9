import type { Language } from '@drumbun/shared/contracts/common';
import type { Company } from '@drumbun/shared/contracts/company';
import { formatsFor, type Formats } from '@drumbun/shared/rules/formats';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../../common/http/caller.ts';
import { CompanyService } from '../../company/services/company.service.ts';
import { UsersService } from '../../users/services/users.service.ts';

export interface Letterhead {
  company: Company;
  logo: string | null;
  language: Language;
  format: Formats;
}

@Injectable()
export class DocumentsService {
  constructor(
    private readonly company: CompanyService,
    private readonly users: UsersService,
  ) {}

  /** The company's branding and zone, in the language of whoever asks for the document. */
  async letterheadFor(caller: Caller): Promise<Letterhead> {
    const company = await this.company.get();
    const { language } = await this.users.get(caller.userId);
    const logo = await this.company.logoDataUrl();
    return { company, logo, language, format: formatsFor(language, company.timeZone) };
  }
}
