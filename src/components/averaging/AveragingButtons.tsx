import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import type {Averaging} from '@/hooks/useAveraging';
import type {MeasuredPosition} from '@/models/observation';

interface AveragingButtonsProps {
  averaging: Averaging;
  onAccept: (measured: MeasuredPosition) => void;
}

export function AveragingButtons({averaging, onAccept}: AveragingButtonsProps) {
  const {t} = useTranslation('gnss');
  const {phase, result} = averaging;
  if (phase === 'idle') {
    return (
      <Button
        icon={Play}
        label={t('averaging.start')}
        onPress={averaging.start}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <IconButton
        variant="outlined"
        className="h-auto"
        icon={RotateCcw}
        label={t('averaging.restart')}
        onPress={averaging.reset}
      />
      {phase === 'finished' && result ? (
        <Button
          className="flex-1"
          variant="capture"
          icon={MapPinCheck}
          label={t('averaging.accept')}
          onPress={() => onAccept(result)}
        />
      ) : (
        <Button
          className="min-h-16 flex-1"
          icon={Square}
          label={t('averaging.stop')}
          isDisabled={result === null}
          onPress={averaging.finish}
        />
      )}
    </View>
  );
}
