import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';

export const asyncKeyValueStore: KeyValueStore = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),

  async removeItems(keys) {
    // multiRemove throws on an empty array.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
