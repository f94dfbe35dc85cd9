import type { ScannerServices } from '@drumbun/mobile/src/services/scanner';

export const scannerServices: ScannerServices = {};
