/** Usage: npx tsx dev/scripts/buildEgm96.ts egm96_15.gtx (from PROJ's data package). */
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {parseGtx} from '@/geodesy/geoid/gtx';

const grid = parseGtx(readFileSync(process.argv[2]));
const encodedRows = Array.from({length: grid.rowCount}, (_, rowIndex) => {
  const row = Buffer.alloc(grid.columnCount * 2);
  for (let columnIndex = 0; columnIndex < grid.columnCount; columnIndex++) {
    const undulationCm = Math.round(grid.getNodeM(rowIndex, columnIndex) * 100);
    row.writeInt16BE(undulationCm, columnIndex * 2);
  }
  return row.toString('base64');
});
writeFileSync(
  join(__dirname, '../../src/geodesy/geoid/egm96Rows.json'),
  `${JSON.stringify(encodedRows, null, 2)}\n`,
);
