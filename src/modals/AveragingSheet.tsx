import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AveragingButtons} from '@/components/averaging/AveragingButtons';
import {AveragingPanel} from '@/components/averaging/AveragingPanel';
import {useAveraging} from '@/hooks/useAveraging';
import type {MeasuredPosition} from '@/models/observation';

import type {SheetProps} from './BottomSheet';
import {BottomSheet} from './BottomSheet';
import {ConfirmDiscardSheet} from './ConfirmDiscardSheet';
import {useActionAfterClose} from './useActionAfterClose';

interface AveragingSheetProps extends SheetProps {
  projectId: string;
  onComplete: (measured: MeasuredPosition) => void;
}

/** Keep it mounted while it closes: `onComplete` runs afterwards. */
export function AveragingSheet({
  projectId,
  onComplete,
  ...sheetProps
}: AveragingSheetProps) {
  const {t} = useTranslation('gnss');
  const averaging = useAveraging(projectId);
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () =>
    averaging.phase === 'idle'
      ? sheetProps.onClose()
      : setIsConfirmingDiscard(true);
  const handleClosed = () => {
    averaging.reset();
    onClosed();
  };
  return (
    <BottomSheet
      {...sheetProps}
      title={t('averaging.title')}
      onClose={requestClose}
      onClosed={handleClosed}
      footer={
        <AveragingButtons
          averaging={averaging}
          onAccept={measured => closeThenRun(() => onComplete(measured))}
        />
      }>
      <AveragingPanel averaging={averaging} />
      <ConfirmDiscardSheet
        isVisible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
