import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {REFERENCE_FRAMES} from '@/geodesy/referenceFrames';

import type {ProfileValues} from '../profileValues';

const FRAME_OPTIONS = [
  {value: null, label: 'WGS84'},
  ...REFERENCE_FRAMES.map(name => ({value: name, label: name})),
];

export function StreamOptionRows() {
  const {t} = useTranslation('gnss');
  const sendGga = useController<ProfileValues, 'sendGga'>({name: 'sendGga'});
  const frame = useController<ProfileValues, 'referenceFrame'>({
    name: 'referenceFrame',
  });
  return (
    <>
      <SwitchRow
        label={t('ntrip.sendGga')}
        description={t('ntrip.sendGgaHint')}
        isOn={sendGga.field.value}
        onChange={sendGga.field.onChange}
      />
      <OptionRow
        label={t('ntrip.referenceFrame')}
        description={t('ntrip.referenceFrameHint')}
        options={FRAME_OPTIONS}
        value={frame.field.value}
        onChange={frame.field.onChange}
      />
    </>
  );
}
