import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents } from '../Documents';

const A4 = { width: 595, height: 842 };

export const documents: Documents = {
  async save({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  async print({ name, bytes, paper = A4 }) {
    const { uri } = await printToFileAsync({ html: new TextDecoder().decode(bytes), ...paper });
    await documents.save({
      name: `${name}.pdf`,
      mimeType: 'application/pdf',
      bytes: await new File(uri).bytes(),
    });
  },

  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },

  async pick(type) {
    const [file] = (await getDocumentAsync({ type })).assets ?? [];
    if (!file) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = file;
    return { name, upload: { uri, name, type: mimeType } };
  },
};
