import { createMMKV } from 'react-native-mmkv';

import { storage } from '../../../device/storage.device';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const mmkv = createMMKV.mock.results[0].value;

beforeEach(() => mmkv.clearAll());

test('recovers the store after a failed checksum instead of discarding it', () => {
  expect(createMMKV).toHaveBeenCalledWith({ id: 'cupfolio', recoveryStrategy: 'recover-on-error' });
});

test('throws when a removal cannot be written', () => {
  storage.set('key', 'value');
  jest.spyOn(mmkv, 'remove').mockReturnValueOnce(false);
  expect(() => storage.remove('key')).toThrow('Failed to remove key "key"');
});

test('compacts the file and keeps the same keys', () => {
  const trim = jest.spyOn(mmkv, 'trim');
  storage.set('key', 'value');
  storage.compact();
  expect(trim).toHaveBeenCalled();
  expect(storage.getAllKeys()).toEqual(['key']);
});
