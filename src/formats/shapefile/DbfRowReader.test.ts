import {Buffer} from 'node:buffer';

import type {TestShapefile} from '../../../dev/testing/buildShapefile';
import {buildShapefile, createPoint} from '../../../dev/testing/buildShapefile';
import {
  importShapefile,
  importTestFiles,
} from '../../../dev/testing/importTestFiles';

function buildTextFile(
  cells: (string | Uint8Array)[],
  changes: Partial<TestShapefile> = {},
) {
  const records = cells.map(cell => createPoint(1, {cells: [cell]}));
  return buildShapefile('layer', {
    columns: [['TEXT', 'C', 6]],
    records,
    ...changes,
  });
}

describe('attributes', () => {
  it('skips and reports a deleted row', async () => {
    const {summary} = await importShapefile({
      records: [createPoint(1, {isDeleted: true}), createPoint(2)],
    });
    expect(summary).toMatchObject({
      layers: [{count: 1}],
      problems: [{reason: 'deletedRow', items: ['1']}],
    });
  });

  it.each([
    ['N', '', null],
    ['N', '****', null],
    ['N', '0', 0],
    ['N', '9007199254740993', '9007199254740993'],
    ['D', '20240514', '2024-05-14'],
    ['D', '00000000', null],
    ['L', '?', null],
    ['L', 'F', false],
    ['C', '0012', '0012'],
  ])('reads the %s cell "%s" as %p', async (type, cell, expected) => {
    const {features} = await importShapefile({
      columns: [['VALUE', type, 18]],
      records: [createPoint(1, {cells: [cell]})],
    });
    expect(features[0].values.VALUE).toBe(expected);
  });

  it('keeps both columns that have the same name', async () => {
    const {features} = await importShapefile({
      columns: [
        ['A', 'C', 1],
        ['A', 'C', 1],
      ],
      records: [createPoint(1, {cells: ['x', 'y']})],
    });
    expect(features[0].values).toEqual({A: 'x', A_2: 'y'});
  });
});

describe('encodings', () => {
  it.each([
    ['852', 0xa7, 'ž'],
    ['ANSI 1250', 0x9e, 'ž'],
    ['88592', 0xbe, 'ž'],
    ['Windows-1251\r\n', 0xe6, 'ж'],
  ])('follows the .cpg %p', async (cpg, byte, expected) => {
    const {features} = await importTestFiles(
      buildTextFile([Uint8Array.of(byte)], {cpg, languageDriverId: 0x57}),
    );
    expect(features[0].values.TEXT).toBe(expected);
  });

  it('prefers UTF-8 to the language driver when the text is valid', async () => {
    const {features} = await importTestFiles(
      buildTextFile(['éàü'], {languageDriverId: 0x57}),
    );
    expect(features[0].values.TEXT).toBe('éàü');
  });

  it('follows the language driver when the text is not UTF-8', async () => {
    const {features} = await importTestFiles(
      buildTextFile([Buffer.from('café', 'latin1')], {languageDriverId: 0x57}),
    );
    expect(features[0].values.TEXT).toBe('café');
  });

  it('asks when nothing names the encoding', async () => {
    await expect(
      importTestFiles(buildTextFile([Uint8Array.of(0x9e, 0x41)])),
    ).rejects.toThrow('questions.encoding');
  });

  it('asks when the text contradicts a .cpg that says UTF-8', async () => {
    const files = buildTextFile([Buffer.from('café', 'latin1')], {
      cpg: 'UTF-8',
    });
    await expect(importTestFiles(files)).rejects.toThrow('questions.encoding');
  });

  it('drops a character that the column width cut in two', async () => {
    const {features} = await importTestFiles(
      buildTextFile(['ażółw'], {cpg: 'UTF-8'}),
    );
    expect(features[0].values.TEXT).toBe('ażó');
  });
});
