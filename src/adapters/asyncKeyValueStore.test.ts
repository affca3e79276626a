import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncKeyValueStore } from './asyncKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => jest.clearAllMocks());

describe('asyncKeyValueStore', () => {
  it('reads what it wrote', async () => {
    await asyncKeyValueStore.setItem('key-1', 'value-1');

    expect(await asyncKeyValueStore.getItem('key-1')).toBe('value-1');
  });

  it('removes several keys in one call', async () => {
    await asyncKeyValueStore.removeItems(['key-1', 'key-2']);

    expect(AsyncStorage.multiRemove).toHaveBeenCalledWith(['key-1', 'key-2']);
  });

  it('does not pass an empty key list, which the library rejects', async () => {
    await asyncKeyValueStore.removeItems([]);

    expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
  });
});
