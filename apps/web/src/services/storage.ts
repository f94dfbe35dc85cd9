import type { Bytes, Files, Records } from '@drumbun/mobile/src/services/device';
import { createStore, delMany, entries, get, set, setMany } from 'idb-keyval';

const recordStore = createStore('drumbun-records', 'records');
const fileStore = createStore('drumbun-files', 'files');

export const records: Records = {
  read: async (prefix) =>
    (await entries<string, string>(recordStore)).filter(([key]) => key.startsWith(prefix)),
  write: (pairs) => setMany(pairs, recordStore),
  remove: (keys) => delMany(keys, recordStore),
};

export const files: Files = {
  async open(name) {
    const content = await get<Bytes | string>(name, fileStore);
    if (content === undefined) return null;
    const file = new File([content], name);
    return {
      upload: file,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      text: () => file.text(),
    };
  },
  write: (name, content) => set(name, content, fileStore),
  remove: (names) => delMany(names, fileStore),
};
