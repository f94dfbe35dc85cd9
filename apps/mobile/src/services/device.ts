import type { Point } from '@drumbun/shared/contracts/common';
import type { Fix } from '@drumbun/shared/contracts/fixes';
import type { Upload } from './api/ApiClient';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Small texts by key. A write is on disk once it resolves. */
export interface Records {
  read(prefix: string): Promise<[key: string, value: string][]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

interface StoredFile {
  upload: Upload;
  bytes(): Promise<Bytes>;
  text(): Promise<string>;
}

/** Whatever is too large for a record. */
export interface Files {
  open(name: string): Promise<StoredFile | null>;
  write(name: string, content: Bytes | string): Promise<void>;
  remove(names: string[]): Promise<void>;
}

/** Enough to read a label, and about 200 kB to send. */
export const PHOTO = { maxSide: 1280, quality: 0.7 };

export interface Camera {
  /** A JPEG shrunk to `PHOTO`, or null if the user backed out. Throws `CAMERA_DENIED`. */
  capture(): Promise<Bytes | null>;
  /** The photo that was being taken when the system ended the app. */
  recover(): Promise<Bytes | null>;
}

export interface Locator {
  /** Whether location may be used; with `ask`, the user is prompted if they have not decided. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** `notice` is what the system shows while the app follows the van from the background. */
  start(onFixes: (fixes: Fix[]) => Promise<void>, notice: string): Promise<void>;
  stop(): Promise<void>;
  here(): Promise<Point & { accuracyMetres: number }>;
}

export interface DeviceServices {
  records: Records;
  files: Files;
  camera: Camera;
  locator: Locator;
  /** Calls back whenever the network goes or returns, until the returned function is called. */
  watchNetwork(onChange: () => void): () => void;
  openLink(url: string): Promise<unknown>;
  /** Opens the device's own maps app on an address, or on `lat,lon`. */
  navigateTo(destination: string): Promise<unknown>;
  /** Null in a browser, whose settings no page can open. */
  openSettings: (() => Promise<void>) | null;
}
