import type { Partner } from '@drumbun/shared/contracts/partners';
import { Injectable } from '@nestjs/common';
import { ArchivableRepository } from '../../../common/database/archivable.repository.ts';
import { Database } from '../../../common/database/database.ts';
import { partners } from '../../../schema/partners.ts';

@Injectable()
export class PartnersRepository extends ArchivableRepository<Partner> {
  constructor(db: Database) {
    super(db, partners, partners.name);
  }
}
