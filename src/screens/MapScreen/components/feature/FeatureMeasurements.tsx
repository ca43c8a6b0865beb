import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SlopeProfile} from '@/components/features/SlopeProfile';
import {ObservationBadge} from '@/components/position/ObservationBadge';
import {measureGeometry} from '@/geodesy/measurement';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import type {HeightReference} from '@/models/coordinateSystem';
import type {Feature} from '@/models/feature';
import {listPositions} from '@/models/geometry';
import {formatDuration} from '@/survey/formatDuration';

import {CoordinateReadout} from '../CoordinateReadout';
import {ReadoutRow} from '../ReadoutRow';

interface FeatureMeasurementsProps {
  feature: Feature;
  heightReference: HeightReference;
}

export function FeatureMeasurements({
  feature: {geometry, kind, radiusM, observations, vertexTimes},
  heightReference,
}: FeatureMeasurementsProps) {
  const {t} = useTranslation(['tools', 'track']);
  const {formatArea, formatLength} = useUnits();
  const {formatNumber} = useLocaleFormat();
  const measurement = useMemo(
    () => geometry && measureGeometry(geometry),
    [geometry],
  );
  if (!geometry || !measurement) {
    return null;
  }
  if (geometry.type === 'Point') {
    return (
      <>
        <CoordinateReadout
          position={geometry.coordinates}
          heightReference={heightReference}
        />
        {observations?.[0] && (
          <View className="-mt-1 flex-row px-5">
            <ObservationBadge observation={observations[0]} />
          </View>
        )}
      </>
    );
  }

  const {lengthM, areaM2, perimeterM} = measurement;
  const positions = listPositions(geometry);
  const startTime = vertexTimes?.at(0);
  const endTime = vertexTimes?.at(-1);
  const readouts =
    perimeterM > 0
      ? [
          {label: t('readouts.area'), value: formatArea(areaM2)},
          {label: t('readouts.perimeter'), value: formatLength(perimeterM)},
        ]
      : [
          {label: t('readouts.length'), value: formatLength(lengthM)},
          {label: t('readouts.points'), value: formatNumber(positions.length)},
        ];
  if (radiusM !== null) {
    readouts.push({label: t('readouts.radius'), value: formatLength(radiusM)});
  }
  if (startTime && endTime && endTime > startTime) {
    const value = formatDuration(endTime - startTime);
    readouts.push({label: t('track:time'), value});
  }
  return (
    <>
      <ReadoutRow readouts={readouts} />
      {kind === 'slopeRoute' && (
        <View className="px-5">
          <SlopeProfile positions={positions} />
        </View>
      )}
    </>
  );
}
