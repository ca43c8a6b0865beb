import {
  findHighestNameNumber,
  findLastNumberedName,
  isNameUsed,
} from '@/database/features/featureNames';
import {layerTable} from '@/database/layers';
import type {Layer} from '@/models/layer';
import type {SqlExecutor} from '@/services/SqliteService';

// More than 15 digits would not count exactly as a number.
const TRAILING_NUMBER = /\d{1,15}$/;

const FIRST_PREFIXES: Partial<Record<Layer['kind'], string>> = {
  point: 'P-',
  line: 'L-',
  polygon: 'A-',
};

/** Counts on from the layer's newest numbered name (`P-041` gives `P-042`), and never repeats a name in it. */
export async function getNextName(
  sql: SqlExecutor,
  layerId: string,
): Promise<string> {
  const {kind} = await layerTable.rows.get(sql, layerId);
  const lastName =
    (await findLastNumberedName(sql, layerId)) ??
    `${FIRST_PREFIXES[kind] ?? 'F-'}000`;
  const prefix = lastName.replace(TRAILING_NUMBER, '');
  const digits = lastName.slice(prefix.length);
  const formatName = (number: number) =>
    prefix + String(number).padStart(digits.length, '0');
  const name = formatName(Number(digits) + 1);
  return (await isNameUsed(sql, layerId, name))
    ? formatName((await findHighestNameNumber(sql, layerId, prefix)) + 1)
    : name;
}
