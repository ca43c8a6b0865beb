import {openDatabase} from '@/database/openDatabase';
import type {StorageContext} from '@/runtime/AppContext';
import {getDatabasePath, getDataDirectory} from '@/runtime/storagePaths';

type SeedName = 'baseMaps' | 'sampleProject';

const PENDING_SEEDS_KEY = 'pendingSeeds';

/** The running app owns the database, so a seed is applied during the next start. */
export function restartWithSeed(name: SeedName): void {
  localStorage.setItem(PENDING_SEEDS_KEY, JSON.stringify([name]));
  location.reload();
}

/** Applies the pending seeds. A new phone has one: the generated base maps. */
export async function seedDatabase(
  services: StorageContext['services'],
  seeds: Record<SeedName, (context: StorageContext) => Promise<void>>,
): Promise<void> {
  const pendingNames: SeedName[] = JSON.parse(
    localStorage.getItem(PENDING_SEEDS_KEY) ?? '["baseMaps"]',
  );
  localStorage.setItem(PENDING_SEEDS_KEY, '[]');
  for (const name of pendingNames) {
    await services.files.makeDirectory(getDataDirectory(services.files));
    const database = await openDatabase(
      services.sqlite,
      getDatabasePath(services.files),
    );
    await seeds[name]({database, services});
    await database.close();
  }
}
