import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MapPanel} from '@/components/layout/MapPanel';
import {shadows} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';

import {MoreSheet} from '../modals/MoreSheet';
import {ToolsSheet} from '../modals/ToolsSheet';
import {PositionReadout} from './PositionReadout';
import type {ToolbarSheetName} from './Toolbar';
import {Toolbar} from './Toolbar';

/** In landscape the toolbar is a narrow rail, and `MapOverlay` shows the readout over the map. */
export function ToolbarPanel() {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<ToolbarSheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const panel = useIsLandscape() ? (
    <View
      className="justify-center rounded-s-sheet bg-white"
      style={[
        shadows.floating,
        {
          paddingTop: top,
          paddingBottom: bottom,
          paddingEnd: Math.max(left, right),
        },
      ]}>
      <Toolbar
        className="max-h-[480px] min-w-24 grow px-1 py-1"
        onOpenSheet={setOpenSheet}
      />
    </View>
  ) : (
    <MapPanel
      footer={
        <Toolbar
          className="flex-row px-1 pb-2.5 pt-0.5"
          onOpenSheet={setOpenSheet}
        />
      }>
      <PositionReadout />
    </MapPanel>
  );
  return (
    <>
      {panel}
      <ToolsSheet isVisible={openSheet === 'tools'} onClose={closeSheet} />
      <MoreSheet isVisible={openSheet === 'more'} onClose={closeSheet} />
    </>
  );
}
