import { strFromU8, strToU8 } from 'fflate';
import { del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/types/storage';

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Stands in for the device's files in the browser, and survives a reload. */
export const indexedDbFileStore: FileStore = {
  async readBytes(path) {
    const content = await get<string | Uint8Array>(path);
    return typeof content === 'string' ? strToU8(content) : content;
  },
  async readText(path) {
    const content = await get<string | Uint8Array>(path);
    return content instanceof Uint8Array ? strFromU8(content) : content;
  },
  writeFile: (path, content) => set(path, content),
  listFiles: async (directoryPath) =>
    (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
  deleteFile: (path) => del(path),
  deleteDirectory: async (directoryPath) => delMany(await listPaths(directoryPath)),
};
