import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/types/files';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Neither system has a reliable type for .mxl or .musicxml, so a filter would grey out valid scores.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return undefined;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    return {
      name,
      byteLength: file.size,
      readBytes: () => file.bytes(),
      discard: async () => file.delete(),
    };
  },
};
