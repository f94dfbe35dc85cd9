import type { NewVan, Van } from '@drumbun/shared/contracts/fleet';
import { AppError } from '@drumbun/shared/errors/app-error';
import { fold } from '@drumbun/shared/rules/text';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../common/database/database.ts';
import { VansRepository } from './vans.repository.ts';

const plateKey = ({ plate }: NewVan) => fold(plate).replace(/[^\p{L}\p{N}]/gu, '');

@Injectable()
export class VansService {
  constructor(
    private readonly vans: VansRepository,
    private readonly db: Database,
  ) {}

  async add(van: NewVan): Promise<Van> {
    await this.assertPlateIsFree(van);
    return this.vans.insertOnce(van);
  }

  async change(id: string, fields: Omit<NewVan, 'id'>): Promise<Van> {
    // Vans that were stored with one plate can still be edited.
    if (plateKey(await this.vans.get(id)) !== plateKey(fields))
      await this.assertPlateIsFree(fields);
    return this.vans.update(id, fields);
  }

  private async assertPlateIsFree(van: NewVan) {
    await this.db.takeTurn('plates');
    const holder = (await this.vans.listOffered()).find(
      (other) => other.id !== van.id && plateKey(other) === plateKey(van),
    );
    if (holder) throw new AppError('PLATE_TAKEN', { plate: holder.plate });
  }
}
