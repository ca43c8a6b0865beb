import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/network';
import {tileErrorsAtom} from '@/atoms/tiles';
import {colors} from '@/constants/theme';
import {useLayers} from '@/hooks/useLayers';
import {useProjectSources} from '@/hooks/useRasterSources';
import {AddBaseMapSheet} from '@/modals/AddBaseMapSheet';
import type {TileSource} from '@/models/tileSource';

import {FloatingChip} from '../buttons/FloatingChip';
import {TileErrorSheet} from './TileErrorSheet';

/** Chips for a wrapping row over the map. They say when it is offline, has no base map or cannot get tiles. */
export function MapStatusChips({projectId}: {projectId: string}) {
  const {t} = useTranslation('baseMaps');
  const navigation = useNavigation();
  const isOnline = useAtomValue(isOnlineAtom);
  const errors = useAtomValue(tileErrorsAtom);
  const {data: sources} = useProjectSources(projectId);
  const {data: layers = []} = useLayers(projectId);
  const [isAdding, setIsAdding] = useState(false);
  const [failures, setFailures] = useState<
    {source: TileSource; error: unknown}[]
  >([]);
  const [isShowingFailures, setIsShowingFailures] = useState(false);
  const currentFailures = [
    sources?.baseMap?.source,
    ...layers
      .filter(layer => layer.isVisible)
      .map(layer => sources?.sourcesByLayerId[layer.id]),
  ].flatMap(source =>
    source && source.id in errors ? [{source, error: errors[source.id]}] : [],
  );
  const showFailures = () => {
    setFailures(currentFailures);
    setIsShowingFailures(true);
  };
  return (
    <>
      {!isOnline && (
        <FloatingChip
          text={t('status.offline')}
          icon={WifiOff}
          color={colors.ink}
          onPress={() => navigation.navigate('OfflineDownloads', {projectId})}
        />
      )}
      {isOnline && currentFailures.length > 0 && (
        <FloatingChip
          text={t('status.tileError')}
          icon={TriangleAlert}
          color={colors.danger}
          onPress={showFailures}
        />
      )}
      {sources?.baseMaps.length === 0 && (
        <FloatingChip
          text={t('add')}
          icon={Plus}
          color={colors.brand}
          onPress={() => setIsAdding(true)}
        />
      )}
      <AddBaseMapSheet
        projectId={projectId}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      <TileErrorSheet
        failures={failures}
        isVisible={isShowingFailures}
        onClose={() => setIsShowingFailures(false)}
      />
    </>
  );
}
