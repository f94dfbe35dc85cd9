import type { Point } from '@drumbun/shared/contracts/common';
import type { Address, Locality, Located, Place } from '@drumbun/shared/contracts/places';
import { Injectable } from '@nestjs/common';
import { groupBy, zip } from 'es-toolkit';
import { Database } from '../../../common/database/database.ts';
import { found } from '../../../common/database/rows.ts';
import { readAddress } from '../../../domain/places/address-reader.ts';
import { choosePin, pinKeyOf } from '../../../domain/places/pin.policy.ts';
import { placeIn, sure } from '../../../domain/places/place.policy.ts';
import { suggestTowns, tellApart } from '../../../domain/places/suggestion.policy.ts';
import { toLocality } from '../../../domain/places/town.ts';
import { AtlasService } from './atlas.service.ts';
import { townNearest } from './bundled-places.ts';
import { PinsRepository } from './pins.repository.ts';

@Injectable()
export class PlacesService {
  constructor(
    private readonly db: Database,
    private readonly atlas: AtlasService,
    private readonly pins: PinsRepository,
  ) {}

  /** Null when the address names no known place, or several. */
  async locate(address: Address): Promise<Place | null> {
    return (await this.lookUp(address)).place;
  }

  async locateMany(addresses: Address[]): Promise<(Place | null)[]> {
    return (await this.lookUpMany(addresses)).map(({ place }) => place);
  }

  /** As `locate`, with the localities to choose from when it is unsure. */
  async lookUp(address: Address): Promise<Located> {
    return found(await this.lookUpMany([address]));
  }

  lookUpMany(addresses: Address[]): Promise<Located[]> {
    return this.db.transaction(async () => {
      const keys = addresses.map(pinKeyOf);
      const pinsByDoor = groupBy(await this.pins.at(keys), ({ door }) => door);
      return zip(keys, await this.atlas.find(addresses.map(readAddress))).map(([key, located]) => {
        const pin = choosePin(pinsByDoor[key.door] ?? [], key, located.place);
        if (!pin) return located;
        return sure(this.pinAt(pin, located.place?.country));
      });
    });
  }

  async suggest(typed: string, country?: string): Promise<Locality[]> {
    const gazetteers = await this.atlas.gazetteers(country);
    return tellApart(suggestTowns(typed, gazetteers).map(toLocality), gazetteers);
  }

  /** From now on, the company finds this address at this point. */
  learn(address: Address, { lat, lon }: Point) {
    return this.pins.save({ ...pinKeyOf(address), lat, lon });
  }

  forget(addresses: Address[]) {
    return this.pins.remove(addresses.map(pinKeyOf));
  }

  /** Knowing the country keeps a pin by a border from taking a town across it. */
  pinAt(point: Point, country?: string): Place {
    return placeIn(townNearest(point, country), point, 'pin');
  }

  nearestTown(point: Point): Locality {
    return toLocality(townNearest(point));
  }
}
