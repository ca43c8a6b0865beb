import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line, Polygon, Text as SvgText} from 'react-native-svg';

import {Text} from '@/components/Text';
import {colors, fonts, fontSizes} from '@/constants/theme';
import {useFormatSlope} from '@/hooks/useFormatSlope';
import {useUnits} from '@/hooks/useUnits';
import type {Position} from '@/models/geometry';
import {computeProfile} from '@/survey/drawing/slopeProfile';

const CHART_HEIGHT = 72;
const TOP_MARGIN = 20;
const BOTTOM_MARGIN = 10;
const SIDE_MARGIN = 6;
const MIN_LABELLED_WIDTH = 44;
const MAX_MARKED_POINT_COUNT = 40;

/** Height over distance, with the slope of each segment. A segment with a missing height is left blank. */
export function SlopeProfile({positions}: {positions: Position[]}) {
  const {t} = useTranslation('tools');
  const {formatHeight} = useUnits();
  const formatSlope = useFormatSlope();
  const [width, setWidth] = useState(0);
  const profile = computeProfile(positions);
  if (profile.every(point => point.slopePercent === null)) {
    return (
      <View className="min-h-[76px] justify-center rounded-input bg-page px-3">
        <Text
          maxFontSizeMultiplier={1.4}
          className="text-center text-small text-secondary">
          {t('slope.needsHeights')}
        </Text>
      </View>
    );
  }

  const heightsM = profile.flatMap(point => point.heightM ?? []);
  const lowestM = Math.min(...heightsM);
  const highestM = Math.max(...heightsM);
  const xScale =
    (width - 2 * SIDE_MARGIN) / profile[profile.length - 1].chainageM;
  const yScale =
    (CHART_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN) / (highestM - lowestM || 1);
  const points = profile.map(({chainageM, heightM, slopePercent}) => ({
    x: SIDE_MARGIN + chainageM * xScale,
    y: TOP_MARGIN + (highestM - (heightM ?? lowestM)) * yScale,
    hasHeight: heightM !== null,
    slopePercent,
  }));
  const segments = points.flatMap((end, index) =>
    end.slopePercent === null
      ? []
      : {start: points[index - 1], end, label: formatSlope(end.slopePercent)},
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('slope.profile', {
        slopes: segments.map(segment => segment.label).join(', '),
      })}
      className="flex-row gap-2 overflow-hidden rounded-input bg-page px-3 pt-1">
      <View className="justify-between pb-0.5 pt-3">
        <Text
          maxFontSizeMultiplier={1.4}
          className="text-caption text-secondary">
          {formatHeight(highestM)}
        </Text>
        <Text
          maxFontSizeMultiplier={1.4}
          className="text-caption text-secondary">
          {formatHeight(lowestM)}
        </Text>
      </View>
      <View
        className="flex-1 justify-end"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {segments.map(({start, end}, index) => (
            <Polygon
              key={index}
              points={`${start.x},${CHART_HEIGHT} ${start.x},${start.y} ${end.x},${end.y} ${end.x},${CHART_HEIGHT}`}
              fill={colors.brand}
              fillOpacity={0.14}
            />
          ))}
          {segments.map(({start, end}, index) => (
            <Line
              key={index}
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.brand}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          ))}
          {points.length <= MAX_MARKED_POINT_COUNT &&
            points
              .filter(point => point.hasHeight)
              .map(({x, y}, index) => (
                <Circle key={index} cx={x} cy={y} r={4} fill={colors.brand} />
              ))}
          {segments
            .filter(({start, end}) => end.x - start.x >= MIN_LABELLED_WIDTH)
            .map(({start, end, label}, index) => (
              <SvgText
                key={index}
                x={(start.x + end.x) / 2}
                y={(start.y + end.y) / 2 - 8 - Math.abs(end.y - start.y) / 6}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={fontSizes.caption.size}
                fill={colors.ink}>
                {label}
              </SvgText>
            ))}
        </Svg>
      </View>
    </View>
  );
}
