import { prepareZXingModule } from 'barcode-detector';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Where the browser reads no barcodes itself, expo-camera would fetch this reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

export { BarcodeCamera as default } from '@drumbun/mobile/src/features/scanning/components/BarcodeCamera';
