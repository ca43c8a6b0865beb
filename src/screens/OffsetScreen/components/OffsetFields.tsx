import type {Control} from 'react-hook-form';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@/components/fields/ChipGroup';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {NORTH_REFERENCES} from '@/survey/offsets/convertToTrueBearing';
import type {BasePoint, OffsetFormValues} from '@/survey/offsets/offsetForm';
import {OFFSET_METHODS} from '@/survey/offsets/solveOffset';

import {LegFields} from './LegFields';

interface OffsetFieldsProps {
  projectId: string;
  control: Control<OffsetFormValues>;
  initialBases: BasePoint[];
}

export function OffsetFields({
  projectId,
  control,
  initialBases,
}: OffsetFieldsProps) {
  const {t} = useTranslation('stakeout');
  const {field: method} = useController({control, name: 'method'});
  const {field: north} = useController({control, name: 'north'});
  const {field: side} = useController({control, name: 'side'});
  const legProps = {projectId, control, method: method.value};
  return (
    <>
      <SegmentedControl
        label={t('offsets.method')}
        options={OFFSET_METHODS.map(value => ({
          value,
          label: t(`offsets.methods.${value}`),
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      <LegFields {...legProps} name="first" initialBases={initialBases} />
      {method.value !== 'polar' && (
        <LegFields {...legProps} name="second" initialBases={[]} />
      )}
      {method.value === 'distances' ? (
        <ChipGroup
          label={t('offsets.side')}
          options={(['left', 'right'] as const).map(value => ({
            value,
            label: t(`move.${value}`),
          }))}
          value={side.value}
          onChange={side.onChange}
        />
      ) : (
        <ChipGroup
          label={t('offsets.north')}
          options={NORTH_REFERENCES.map(value => ({
            value,
            label: t(`offsets.norths.${value}`),
          }))}
          value={north.value}
          onChange={north.onChange}
        />
      )}
    </>
  );
}
