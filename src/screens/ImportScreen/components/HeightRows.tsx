import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {
  heightReferenceSchema,
  heightUnitSchema,
} from '@/models/coordinateSystem';

import type {SourceRowProps} from './SourceRowProps';

export function HeightRows({preview, onChange}: SourceRowProps) {
  const {t} = useTranslation('importing');
  if (!preview.hasHeights) {
    return null;
  }
  return (
    <>
      <OptionRow
        label={t('heightUnit')}
        options={heightUnitSchema.options.map(value => ({
          value,
          label: t(`heightUnits.${value}`),
        }))}
        value={preview.heightUnit}
        onChange={heightUnit => onChange({heightUnit})}
      />
      <OptionRow
        label={t('heightReference')}
        options={heightReferenceSchema.options.map(value => ({
          value,
          label: t(`heightReferences.${value}`),
        }))}
        value={preview.heightReference}
        onChange={heightReference => onChange({heightReference})}
      />
    </>
  );
}
