import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/types/files';

/** Reads the picked file by its URI, because expo-file-system does not run in the browser preview. */
export const devFilePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return undefined;
    const [{ name, uri, size = 0 }] = assets;
    return {
      name,
      byteLength: size,
      readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      discard: async () => URL.revokeObjectURL(uri),
    };
  },
};
