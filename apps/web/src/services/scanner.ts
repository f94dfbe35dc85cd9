import { CameraUnavailable } from '@drumbun/mobile/src/features/scanning/components/CameraUnavailable';
import { ALARM_BUZZ, type ScannerServices } from '@drumbun/mobile/src/services/scanner';
import { lazy } from 'react';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const SOUNDS = {
  good: { type: 'sine', frequency: 1320, seconds: 0.08 },
  again: { type: 'sine', frequency: 520, seconds: 0.2 },
  wrong: { type: 'square', frequency: 180, seconds: 0.9 },
} as const;

let audio: AudioContext | undefined;

async function loadCamera() {
  const [{ prepareZXingModule }, { BarcodeCamera }] = await Promise.all([
    import('barcode-detector'),
    import('@drumbun/mobile/src/features/scanning/components/BarcodeCamera'),
  ]);
  // Where the browser reads no barcodes itself, expo-camera would fetch this reader from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
  return { default: BarcodeCamera };
}

export const scannerServices: ScannerServices = {
  // A scanner that types must keep working if the camera's script cannot be fetched.
  BarcodeCamera: lazy<ScannerServices['BarcodeCamera']>(() =>
    loadCamera().catch(() => ({ default: CameraUnavailable })),
  ),

  signalScan(signal) {
    const { seconds, ...tone } = SOUNDS[signal];
    audio ??= new AudioContext();
    const oscillator = new OscillatorNode(audio, tone);
    oscillator.connect(new GainNode(audio, { gain: 0.4 })).connect(audio.destination);
    oscillator.start();
    oscillator.stop(audio.currentTime + seconds);
    if (signal === 'wrong' && 'vibrate' in navigator) navigator.vibrate(ALARM_BUZZ);
  },
};
