import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppStorage } from './types';

const database = createAsyncStorage('backup-monitor');

export const storage: AppStorage = {
  read: keys => database.getMany(keys),
  // One SQLite transaction on both platforms.
  write: entries => database.setMany(entries),
  remove: keys => database.removeMany(keys),
  keys: () => database.getAllKeys(),
};
