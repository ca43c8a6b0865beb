import {strToU8, zipSync} from 'fflate';

import {buildShapefile} from './buildShapefile';

export const PHOTO = strToU8('photo');

/** A zipped shapefile of one point, in a folder, whose PHOTO column holds `reference`. */
export function buildPhotoSurvey(reference: string): Uint8Array {
  const records = [{parts: [[[1, 2]]], cells: [reference, 'North']}];
  return zipSync({
    ...buildShapefile('survey/trees', {
      columns: [
        ['PHOTO', 'C', 80],
        ['folder', 'C', 5],
      ],
      records,
    }),
    'survey/Photos/A.JPG': PHOTO,
  });
}
