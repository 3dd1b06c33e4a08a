import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '@/lib/storage/types';
import { claimDatabase } from './claimDatabase';

const NAME = 'nights.db';

export const databaseFile: DatabaseFile = {
  async open() {
    await claimDatabase();
    return openDatabaseAsync(NAME);
  },
  delete: () => deleteDatabaseAsync(NAME),
};
