import type { Van } from '@drumbun/shared/contracts/fleet';
import { Injectable } from '@nestjs/common';
import { ArchivableRepository } from '../../../common/database/archivable.repository.ts';
import { Database } from '../../../common/database/database.ts';
import { vans } from '../../../schema/fleet.ts';

@Injectable()
export class VansRepository extends ArchivableRepository<Van> {
  constructor(db: Database) {
    super(db, vans, vans.plate);
  }
}
