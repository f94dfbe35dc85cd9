import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { companyFolder, FileStore } from '../../../common/file-store.ts';
import { redraw } from '../../../common/pictures.ts';
import { CompanyRepository } from './company.repository.ts';

const keyOf = (companyId: string, id: string) => `${companyFolder(companyId)}/logos/${id}.png`;

@Injectable()
export class LogosService {
  constructor(
    private readonly company: CompanyRepository,
    private readonly files: FileStore,
  ) {}

  read(companyId: string, id: string): Promise<Buffer> {
    return this.files.read(keyOf(companyId, id));
  }

  async replace(upload: Buffer | null) {
    const company = await this.company.get();
    const logoId = randomUUID();
    if (upload) await this.files.write(keyOf(company.id, logoId), await redraw(upload, 'png', 400));
    await this.company.update({ logoId: upload && logoId });
    if (company.logoId) await this.files.remove(keyOf(company.id, company.logoId));
  }
}
