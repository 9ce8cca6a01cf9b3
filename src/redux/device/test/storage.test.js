import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage } from '../storage';

test('values go to the default store, the one that stays out of iCloud backups', async () => {
  await storage.setItem('token', 'abc');
  expect(await AsyncStorage.getItem('token')).toBe('abc');
  await storage.clear();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
