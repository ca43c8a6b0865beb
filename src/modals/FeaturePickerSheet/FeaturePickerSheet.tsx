import {useTranslation} from 'react-i18next';

import type {Feature} from '@/models/feature';

import type {SheetProps} from '../BottomSheet';
import {BottomSheet} from '../BottomSheet';
import {useActionAfterClose} from '../useActionAfterClose';
import {FeatureChoices} from './FeatureChoices';

interface FeaturePickerSheetProps extends SheetProps {
  projectId: string;
  onSelect: (feature: Feature) => void;
}

/** Finds a feature that has a geometry by its name or attributes. Keep it mounted while it closes. */
export function FeaturePickerSheet({
  projectId,
  onSelect,
  ...sheetProps
}: FeaturePickerSheetProps) {
  const {t} = useTranslation('stakeout');
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  return (
    <BottomSheet
      {...sheetProps}
      isTall
      title={t('picker.title')}
      onClosed={onClosed}>
      <FeatureChoices
        projectId={projectId}
        onSelect={feature => closeThenRun(() => onSelect(feature))}
      />
    </BottomSheet>
  );
}
