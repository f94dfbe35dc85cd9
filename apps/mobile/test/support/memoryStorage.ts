import type { Files, Records } from '../../src/services/device';

/** A device's disk, which outlives each start of the app and can be filled up. */
export function memoryStorage() {
  const disk = { isFull: false, records: new Map<string, string>(), files: new Map() };
  const save = (place, entries) => {
    if (disk.isFull) throw new Error('ENOSPC');
    for (const [key, value] of entries) place.set(key, value);
  };

  const records: Records = {
    // A real store gives its keys in no useful order.
    read: async (prefix) => [...disk.records].filter(([key]) => key.startsWith(prefix)).reverse(),
    write: async (entries) => save(disk.records, entries),
    remove: async (keys) => keys.forEach((key) => disk.records.delete(key)),
  };
  const files: Files = {
    async open(name) {
      const content = disk.files.get(name);
      const read = async () => content;
      return content ? { upload: new Blob([content]), bytes: read, text: read } : null;
    },
    write: async (name, content) => save(disk.files, [[name, content]]),
    remove: async (names) => names.forEach((name) => disk.files.delete(name)),
  };
  return { disk, records, files };
}
