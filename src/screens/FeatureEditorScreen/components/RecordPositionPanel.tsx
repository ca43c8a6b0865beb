import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {FixBadge} from '@/components/position/FixBadge';
import {Text} from '@/components/Text';
import {usePositionCapture} from '@/hooks/usePositionCapture';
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
  const {blockedReason, recordPosition} = usePositionCapture(projectId);
  const placeFeature = () => {
    const measured = recordPosition();
    if (measured) {
      onRecord(measured);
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
        onPress={placeFeature}
      />
    </>
  );
}
