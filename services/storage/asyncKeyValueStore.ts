import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/storage';

/**
 * On iOS a rejected write still changes AsyncStorage's copy in memory, so later reads would show a value that is not
 * on disk and a retry would find its work done. Writing the previous value restores that copy even when it rejects too.
 */
async function setValue(key: string, value: string): Promise<void> {
  const previousValue = await AsyncStorage.getItem(key);
  try {
    await AsyncStorage.setItem(key, value);
  } catch (error) {
    await Promise.allSettled([
      previousValue === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, previousValue),
    ]);
    throw error;
  }
}

export const asyncKeyValueStore: KeyValueStore = {
  async getValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setValue,
  removeValues: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};
