import type { Upload } from './api/ApiClient';

export interface PickedFile {
  name: string;
  upload: Upload;
}

/** In points. */
export interface Paper {
  width: number;
  height: number;
}

/** Files, printing and sharing. */
export interface Documents {
  /** Downloads the file, or offers it on the phone's share sheet. */
  save(file: { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> }): Promise<void>;
  /** Turns a print-ready page into a PDF. `paper` repeats the page's own size. */
  print(page: { name: string; bytes: Uint8Array<ArrayBuffer>; paper?: Paper }): Promise<void>;
  shareText(text: string): Promise<'shared' | 'copied'>;
  pick(mimeTypes: string[]): Promise<PickedFile | null>;
}
