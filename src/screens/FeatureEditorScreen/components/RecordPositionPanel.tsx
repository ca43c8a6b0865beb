import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {FixBadge} from '@/components/position/FixBadge';
import {Text} from '@/components/Text';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import type {MeasuredPosition} from '@/models/observation';

interface RecordPositionPanelProps {
  projectId: string;
  onRecord: (measured: MeasuredPosition) => void;
}

export function RecordPositionPanel({
  projectId,
  onRecord,
}: RecordPositionPanelProps) {
  const {t} = useTranslation('editor');
  const {feedback} = useRuntime().services;
  const {showErrorToast} = useToast();
  const {blockedReason, capturePosition} = usePositionCapture(projectId);
  const recordPosition = () => {
    try {
      onRecord(capturePosition());
      feedback.vibrate('record');
    } catch (error) {
      showErrorToast(error);
    }
  };
  return (
    <>
      <FixBadge projectId={projectId} className="self-center" />
      {blockedReason !== null && (
        <Text className="text-center font-medium text-small text-warning">
          {blockedReason}
        </Text>
      )}
      <Button
        variant="capture"
        icon={MapPinPlus}
        label={t('recordPosition')}
        isDisabled={blockedReason !== null}
        onPress={recordPosition}
      />
    </>
  );
}
