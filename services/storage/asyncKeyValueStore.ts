import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/storage';

export const asyncKeyValueStore: KeyValueStore = {
  async getValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setValue: (key, value) => AsyncStorage.setItem(key, value),
  removeValues: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: async () => [...(await AsyncStorage.getAllKeys())],
};
