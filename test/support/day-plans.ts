import { randomUUID } from 'node:crypto';
import { vansApi } from '@drumbun/shared/contracts/fleet';
import type { Client } from '../../dev/client.ts';

export const uniquePlate = () => `SV ${randomUUID().slice(0, 8)}`;

/** Vans with the plates SV 10 BEX, SV 11 BEX and so on. */
export async function addVans(office: Client, count: number, capacityKg = 1200) {
  const vans = [];
  for (let index = 0; index < count; index++) {
    const body = { plate: `SV ${10 + index} BEX`, capacityKg };
    vans.push({ vanId: (await office.call(vansApi.create, { body })).id });
  }
  return vans;
}
