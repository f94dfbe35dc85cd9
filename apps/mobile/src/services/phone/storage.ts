import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { Files, Records } from '../device';

export const records: Records = {
  async read(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.filter((entry): entry is [string, string] => entry[1] !== null);
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};

// Found anew each time, since iOS moves the app's folder at each update.
const fileNamed = (name: string) => new File(Paths.document, name);

export const files: Files = {
  async open(name) {
    const file = fileNamed(name);
    if (!file.exists) return null;
    return {
      upload: { uri: file.uri, name, type: file.type },
      bytes: () => file.bytes(),
      text: () => file.text(),
    };
  },

  async write(name, content) {
    // By way of a draft, so that a full disk or a killed app leaves no half of a file.
    const draft = fileNamed(`${name}.draft`);
    draft.create({ overwrite: true });
    draft.write(content);
    await draft.move(fileNamed(name), { overwrite: true });
  },

  async remove(names) {
    for (const file of names.map(fileNamed)) if (file.exists) file.delete();
  },
};
