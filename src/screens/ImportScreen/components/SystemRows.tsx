import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {describeDatumShift} from '@/geodesy/describeDatumShift';
import {CoordinateSystemSheet} from '@/modals/CoordinateSystemSheet';

import type {SourceRowProps} from './SourceRowProps';

export function SystemRows({preview, onChange}: SourceRowProps) {
  const {t} = useTranslation('importing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {system, canChooseSystem, isOutsideAreaOfUse} = preview;
  const shift = system && canChooseSystem ? describeDatumShift(system) : null;
  return (
    <>
      <Row
        label={t('system')}
        description={system?.name}
        value={system ? (system.code ?? undefined) : t('choose')}
        onPress={canChooseSystem ? () => setIsSheetVisible(true) : undefined}
      />
      {shift?.isKnown && (
        <Row
          label={t('datumShift')}
          description={`${shift.name}\n${shift.accuracy}`}
        />
      )}
      {shift && !shift.isKnown && (
        <Notice
          tone="warning"
          title={shift.name}
          message={shift.accuracy}
          className="mx-5 my-2"
        />
      )}
      {isOutsideAreaOfUse && (
        <Notice
          tone="warning"
          message={t('outsideArea')}
          className="mx-5 my-2"
        />
      )}
      <CoordinateSystemSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={chosenSystem => onChange({system: chosenSystem})}
      />
    </>
  );
}
