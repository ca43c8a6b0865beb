import {baseMapTable} from '@/database/tileSources';
import type {StorageContext} from '@/runtime/AppContext';

const SAMPLE_BASE_MAPS = [
  {id: 'sample-topographic', name: 'Topographic', path: 'topographic'},
  {id: 'sample-satellite', name: 'Satellite', path: 'satellite'},
];

/** Adds the dev server's generated base maps. When they exist already, points them at `origin`. */
export async function addSampleBaseMaps(
  {database}: StorageContext,
  origin: string,
): Promise<void> {
  await database.write(async transaction => {
    for (const [index, {id, name, path}] of SAMPLE_BASE_MAPS.entries()) {
      await baseMapTable.delete(transaction, id);
      await baseMapTable.insert(transaction, {
        id,
        name,
        createdAt: index,
        updatedAt: Date.now(),
        attribution: 'Generated terrain',
        minZoom: 0,
        maxZoom: 19,
        bounds: null,
        definition: {
          type: 'xyz',
          urlTemplate: `${origin}/maps/${path}/{z}/{x}/{y}.jpg`,
        },
      });
    }
  });
}
