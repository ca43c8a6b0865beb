import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';

import {EncodingSheet} from '../modals/EncodingSheet';
import type {SourceRowProps} from './SourceRowProps';

export function EncodingRow({preview: {encoding}, onChange}: SourceRowProps) {
  const {t} = useTranslation('importing');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (encoding === null) {
    return null;
  }
  return (
    <>
      <Row
        label={t('encoding')}
        value={encoding.toUpperCase()}
        onPress={() => setIsSheetVisible(true)}
      />
      <EncodingSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        value={encoding}
        onSelect={chosenEncoding => onChange({encoding: chosenEncoding})}
      />
    </>
  );
}
