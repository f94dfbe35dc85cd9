import type { Depot } from '@drumbun/shared/contracts/fleet';
import { Injectable } from '@nestjs/common';
import { ArchivableRepository } from '../../../common/database/archivable.repository.ts';
import { Database } from '../../../common/database/database.ts';
import { depots } from '../../../schema/fleet.ts';

@Injectable()
export class DepotsRepository extends ArchivableRepository<Depot> {
  constructor(db: Database) {
    super(db, depots, depots.name);
  }
}
