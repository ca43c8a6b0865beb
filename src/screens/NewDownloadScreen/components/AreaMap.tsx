import {useNavigation} from '@react-navigation/native';
import type {ReactNode, RefObject} from 'react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/buttons/IconButton';
import {ArrowBack, UndoIcon} from '@/components/directionalIcons';
import {TopPill} from '@/components/layout/TopPill';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useRegionOutlines} from '@/hooks/useRegionOutlines';
import {MapControls} from '@/map/MapControls';
import {MapView} from '@/map/MapView';
import type {MapViewRef} from '@/map/types';

import type {DownloadArea} from '../hooks/useDownloadArea';

const TOP_BAR_HEIGHT = 68;
/** The map continues under the panel's rounded corners. */
const PANEL_OVERLAP = 20;

interface AreaMapProps {
  projectId: string;
  mapRef: RefObject<MapViewRef | null>;
  area: DownloadArea;
  /** Shown under the top bar. */
  notice: ReactNode;
}

export function AreaMap({projectId, mapRef, area, notice}: AreaMapProps) {
  const {t} = useTranslation(['downloads', 'common']);
  const navigation = useNavigation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const outlines = useRegionOutlines();
  const shapes = useMemo(
    () => [...outlines, ...area.shapes],
    [outlines, area.shapes],
  );
  const {mode, polygon} = area;
  const edges = isLandscape
    ? {top, bottom, start: Math.max(left, right), end: PANEL_OVERLAP}
    : {top, bottom: PANEL_OVERLAP, start: 0, end: 0};
  const sideInset = Math.max(edges.start, edges.end);
  return (
    <View
      className={mergeClassNames('flex-1', isLandscape ? '-me-5' : '-mb-5')}>
      <MapView
        ref={mapRef}
        projectId={projectId}
        shapes={shapes}
        handles={mode === 'polygon' ? polygon.handles : undefined}
        insets={{
          top: top + TOP_BAR_HEIGHT,
          bottom: edges.bottom,
          left: sideInset,
          right: sideInset,
        }}
        onTap={area.onTap}
        onHandleDrag={polygon.moveVertex}
        onHandleDragEnd={polygon.moveVertex}
        onViewChange={area.readScreenBounds}
        onResize={area.readScreenBounds}>
        <View
          pointerEvents="box-none"
          className="absolute justify-between p-3"
          style={edges}>
          {mode === 'screen' && (
            <View
              pointerEvents="none"
              className="absolute inset-1 rounded-card border-2 border-dashed border-brand"
            />
          )}
          <View pointerEvents="box-none" className="flex-row gap-2">
            <IconButton
              variant="floating"
              icon={ArrowBack}
              label={t('common:actions.back')}
              onPress={navigation.goBack}
            />
            <TopPill text={t('new')} label={t('new')} />{' '}
          </View>
          <View pointerEvents="none" className="me-16 mt-2 max-w-md flex-1">
            <View className="absolute inset-x-0">{notice}</View>
          </View>
          <View
            pointerEvents="box-none"
            className="mb-5 flex-row items-end justify-end gap-2.5">
            {mode === 'polygon' && polygon.handles.length > 0 && (
              <IconButton
                variant="floating"
                icon={UndoIcon}
                label={t('common:actions.undo')}
                onPress={polygon.removeLastVertex}
              />
            )}
            <MapControls mapRef={mapRef} />
          </View>
        </View>
      </MapView>
    </View>
  );
}
