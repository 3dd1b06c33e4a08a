import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Root } from '@/app/root';
import { databaseFile } from '@/lib/device/databaseFile';
import { reportBug } from '@/lib/device/reportBug';
import { createSqliteStorage } from '@/lib/storage/sqliteStorage';
import { createAppStore } from '@/lib/store';

void preventAutoHideAsync();

const store = createAppStore({
  storage: createSqliteStorage(databaseFile),
  now: () => Date.now(),
  newId: randomUUID,
  onError: reportBug,
});

// The database opens while the screens load.
void store.actions.open();

registerRootComponent(() => createElement(Root, { store }));
