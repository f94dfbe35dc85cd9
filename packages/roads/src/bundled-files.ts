export const ROADS_FILE = new URL('../data/roads.json.br', import.meta.url);
export const LAND_FILE = new URL('../data/land.json.br', import.meta.url);
export const BUILT_UP_FILE = new URL('../data/built-up.json.br', import.meta.url);

export type RoadKind = 'motorway' | 'main' | 'minor' | 'ferry';

/** A two-way road or ferry between two numbered junctions. */
export interface StoredRoad {
  kind: RoadKind;
  from: number;
  to: number;
  /** It enters or leaves a country outside the EU and the UK. */
  customs: boolean;
  /** An address may be tied to it: it is no ferry, nor a stretch between two border posts. */
  joinable: boolean;
  line: string;
}

export interface StoredArea {
  /** In the EU or the UK. */
  open: boolean;
  /** The outline, then any holes. */
  rings: string[];
}
