import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {trackRecordingAtom} from '@/atoms/track';
import {IconButton} from '@/components/buttons/IconButton';
import {ArrowBack} from '@/components/directionalIcons';
import {ToastHost} from '@/components/feedback/ToastHost';
import {MapStatusChips} from '@/components/MapStatusChips';
import {mergeClassNames} from '@/components/mergeClassNames';
import {FixBadge} from '@/components/position/FixBadge';
import {shadows} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {MapControls} from '@/map/MapControls';

import {useMapInsets} from '../hooks/useMapInsets';
import {useMapState} from '../mapState';
import {PositionReadout} from './PositionReadout';
import {SearchPill} from './SearchPill';
import {ToolHint} from './tools/ToolHint';
import {ToolPill} from './tools/ToolPill';
import {TrackChip} from './track/TrackChip';
import {WaypointLayerChip} from './WaypointLayerChip';

/** The controls that float over the map. */
export function MapOverlay() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {projectId, mapRef, session, panelAtom, isFollowingAtom} =
    useMapState();
  const drawing = useAtomValue(session.stateAtom);
  const showsToolbar = useAtomValue(panelAtom).type === 'toolbar' && !drawing;
  const [isFollowing, setIsFollowing] = useAtom(isFollowingAtom);
  const recording = useAtomValue(trackRecordingAtom);
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const hasFloatingReadout = showsToolbar && isLandscape;
  const insets = useMapInsets();
  return (
    <>
      {/* Keeps the status bar readable on dark imagery. */}
      <View
        pointerEvents="none"
        className="absolute inset-x-0 top-0 bg-white/70"
        style={{height: insets.top}}
      />
      <View pointerEvents="box-none" className="absolute" style={insets}>
        <View
          pointerEvents="box-none"
          className="flex-row flex-wrap items-center gap-2 px-3 pt-2">
          <View
            pointerEvents="box-none"
            className={mergeClassNames(
              'flex-row gap-2',
              isLandscape ? 'max-w-lg grow basis-60' : 'w-full',
            )}>
            <IconButton
              variant="floating"
              icon={ArrowBack}
              label={t('actions.back')}
              onPress={navigation.goBack}
            />
            {drawing ? <ToolPill drawing={drawing} /> : <SearchPill />}
          </View>
          <FixBadge projectId={projectId} />
          {showsToolbar && (
            <>
              {recording && <TrackChip recording={recording} />}
              <WaypointLayerChip />
              <MapStatusChips projectId={projectId} />
            </>
          )}
        </View>
        {drawing && <ToolHint drawing={drawing} />}
        {hasFloatingReadout && (
          <View
            className="absolute bottom-3 end-[76px] w-[360px] max-w-[62%] rounded-card bg-white pt-2"
            style={shadows.floating}>
            <PositionReadout />
          </View>
        )}
        <MapControls
          className="absolute bottom-3 end-3"
          mapRef={mapRef}
          isFollowing={isFollowing}
          onFollowingChange={setIsFollowing}
        />
        <View
          pointerEvents="box-none"
          className={mergeClassNames(
            'absolute -start-1 end-14 top-0',
            hasFloatingReadout ? 'bottom-16' : 'bottom-0',
          )}>
          {isFocused && <ToastHost isAtBottom />}
        </View>
      </View>
    </>
  );
}
