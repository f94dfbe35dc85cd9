import type { ComponentType } from 'react';

export type ScanSignal = 'good' | 'again' | 'wrong';

export interface BarcodeCameraProps {
  /** Called again and again for as long as a barcode is in view. */
  onSee(code: string): void;
}

/** Milliseconds of buzz and pause in turn: long enough to be felt through a glove. */
export const ALARM_BUZZ = [400, 100, 400, 100, 400];

export interface ScannerServices {
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Tells someone who is looking at the parcel, not at the screen. */
  signalScan(signal: ScanSignal): void;
}
