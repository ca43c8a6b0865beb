import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SlopeProfile} from '@/components/features/SlopeProfile';
import {useFormatSlope} from '@/hooks/useFormatSlope';
import {useUnits} from '@/hooks/useUnits';
import {getLastPath, listPathPositions} from '@/survey/drawing/shape';
import {computeProfile} from '@/survey/drawing/slopeProfile';

import {ReadoutRow} from '../ReadoutRow';
import {PathPanel} from './PathPanel';
import type {DrawingProps} from './ToolPanel';

export function SlopeRoutePanel({drawing}: DrawingProps) {
  const {t} = useTranslation('tools');
  const {formatLength} = useUnits();
  const formatSlope = useFormatSlope();
  const positions = listPathPositions(getLastPath(drawing.shape));
  const profile = computeProfile(positions);
  const lastSlopePercent = profile.at(-1)?.slopePercent ?? null;
  return (
    <PathPanel drawing={drawing}>
      <ReadoutRow
        readouts={[
          {
            label: t('readouts.length'),
            value: formatLength(profile.at(-1)?.chainageM ?? 0),
          },
          {
            label: t('readouts.lastSegment'),
            value:
              lastSlopePercent === null ? null : formatSlope(lastSlopePercent),
          },
        ]}
      />
      <View className="px-5">
        <SlopeProfile positions={positions} />
      </View>
    </PathPanel>
  );
}
