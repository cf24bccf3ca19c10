import { createMemoryStores, DISK_FULL_MESSAGE } from '@/test/fakes/stores';
import { launchStorage } from '@/test/storage/launchStorage';
import { SAMPLE_WEEK_START } from '@/test/storage/sampleData';

import { asyncKeyValueStore } from './asyncKeyValueStore';

const mockValuesInMemory = new Map();
const mockWriteManifest = jest.fn();

// As RNCAsyncStorage.mm does, this changes its copy in memory first and does not undo that when the disk write fails.
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockValuesInMemory.get(key) ?? null,
  multiGet: async (keys) => keys.map((key) => [key, mockValuesInMemory.get(key) ?? null]),
  async setItem(key, value) {
    mockValuesInMemory.set(key, value);
    await mockWriteManifest();
  },
  async removeItem(key) {
    mockValuesInMemory.delete(key);
    await mockWriteManifest();
  },
}));

function fillDisk() {
  mockWriteManifest.mockRejectedValue(new Error(DISK_FULL_MESSAGE));
}

beforeEach(() => {
  mockValuesInMemory.clear();
  mockWriteManifest.mockReset();
});

describe('a write to a full disk on iOS', () => {
  it('leaves the previous value', async () => {
    await asyncKeyValueStore.setValue('key', 'old');
    fillDisk();

    await expect(asyncKeyValueStore.setValue('key', 'new')).rejects.toThrow(DISK_FULL_MESSAGE);
    expect(await asyncKeyValueStore.getValues(['key'])).toEqual(['old']);
  });

  it('leaves a new key absent', async () => {
    fillDisk();

    await expect(asyncKeyValueStore.setValue('key', 'new')).rejects.toThrow(DISK_FULL_MESSAGE);
    expect(await asyncKeyValueStore.getValues(['key'])).toEqual([null]);
  });

  it('is applied only once when it is retried', async () => {
    const { storage } = await launchStorage({ ...createMemoryStores(), keyValueStore: asyncKeyValueStore });
    fillDisk();
    await expect(storage.addPlayingTime(1000)).rejects.toMatchObject({ code: 'disk_full' });
    mockWriteManifest.mockReset();

    await storage.addPlayingTime(1000);

    expect(Math.max(...(await storage.getWeek(SAMPLE_WEEK_START)).dailyPlayingMs)).toBe(1000);
  });
});
