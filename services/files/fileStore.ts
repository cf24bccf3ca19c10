import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/storage';

/** The directory under Documents that holds every file of the app. It is excluded from iCloud backup. */
const ROOT_DIRECTORY_NAME = 'clefstep';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(directoryPath: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, directoryPath);
}

export const deviceFileStore: FileStore = {
  async readBytes(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : undefined;
  },
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : undefined;
  },
  async writeFile(path, content) {
    const file = getFile(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },
  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? [entry.name] : []));
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
};
