import type { Documents } from '@drumbun/mobile/src/services/Documents';

const DOWNLOAD_GRACE_MS = 60_000;

export const documents: Documents = {
  async save({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  async print({ name, bytes }) {
    document.getElementById('print')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print',
      title: name,
      srcdoc: new TextDecoder().decode(bytes),
    });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async pick(mimeTypes) {
    const file = await chooseFile({ accept: mimeTypes.join() });
    return file && { name: file.name, upload: file };
  },
};

export function chooseFile(options: { accept: string; capture?: string }): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
