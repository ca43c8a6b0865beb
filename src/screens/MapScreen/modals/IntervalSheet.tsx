import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {useSetting} from '@/hooks/useSetting';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {TrackInterval} from '@/models/track';
import {INTERVAL_SETTING} from '@/survey/tracks/intervalSetting';

import {IntervalPicker} from '../components/track/IntervalPicker';

interface IntervalSheetProps extends SheetProps {
  onStart: (interval: TrackInterval) => void;
}

/** Asks how often to add a vertex while a line or area is walked. */
export function IntervalSheet({onStart, ...sheetProps}: IntervalSheetProps) {
  const {t} = useTranslation('tools');
  const {value: interval, setValue} = useSetting(INTERVAL_SETTING);
  return (
    <BottomSheet
      {...sheetProps}
      title={t('walk.title')}
      footer={
        <Button
          variant="capture"
          label={t('walk.start')}
          onPress={() => {
            sheetProps.onClose();
            onStart(interval);
          }}
        />
      }>
      <View className="pt-1">
        <IntervalPicker value={interval} onChange={setValue} />
      </View>
    </BottomSheet>
  );
}
