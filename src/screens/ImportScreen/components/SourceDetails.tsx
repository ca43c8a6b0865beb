import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import type {SourceChoices} from '@/formats/import/ImportSource';
import type {ImportPlan} from '@/formats/import/stageSource';

import {CsvColumnRows} from './CsvColumnRows';
import {EncodingRow} from './EncodingRow';
import {FirstRowsTable} from './FirstRowsTable';
import {HeightRows} from './HeightRows';
import {SystemRows} from './SystemRows';

interface SourceDetailsProps {
  plans: ImportPlan[];
  /** The plan whose question is being asked, or -1. */
  askingIndex: number;
  onChange: (planIndex: number, changes: SourceChoices) => void;
}

/** How one source is read, with its first rows. */
export function SourceDetails({
  plans,
  askingIndex,
  onChange,
}: SourceDetailsProps) {
  const {t} = useTranslation('importing');
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const options = plans.flatMap(({preview}, index) =>
    preview.failure ||
    preview.source.format === 'mbtiles' ||
    preview.question?.type === 'encoding'
      ? []
      : {
          value: index,
          label: preview.source.name,
          description: preview.system?.name,
        },
  );
  const selected =
    options.find(option => option.value === (chosenIndex ?? askingIndex)) ??
    options[0];
  if (!selected) {
    return null;
  }
  const {preview} = plans[selected.value];
  const rowProps = {
    preview,
    onChange: (changes: SourceChoices) => onChange(selected.value, changes),
  };
  const tables = preview.layers.filter(layer => layer.firstRows.length > 0);
  return (
    <>
      <SectionHeader title={t('settings')} />
      {options.length > 1 && (
        <OptionRow
          label={t('file')}
          options={options}
          value={selected.value}
          onChange={setChosenIndex}
        />
      )}
      <SystemRows {...rowProps} />
      <EncodingRow {...rowProps} />
      <HeightRows {...rowProps} />
      {preview.csvLayout && (
        <CsvColumnRows layout={preview.csvLayout} {...rowProps} />
      )}
      {tables.length > 0 && <SectionHeader title={t('firstRows')} />}
      {tables.map(layer => (
        <FirstRowsTable key={layer.layerIndex} layer={layer} />
      ))}
    </>
  );
}
