import {useQuery} from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import {View} from 'react-native';

import {TileImage} from '@/components/TileImage';
import {colors} from '@/constants/theme';
import {useRuntime} from '@/hooks/useRuntime';
import {useSampleTile} from '@/hooks/useSampleTile';
import type {TileSource} from '@/models/tileSource';

interface BaseMapThumbnailProps {
  projectId: string;
  source: TileSource;
}

/** Shows an icon while it has no tile. */
export function BaseMapThumbnail({projectId, source}: BaseMapThumbnailProps) {
  const {tiles} = useRuntime();
  const tile = useSampleTile(projectId, source);
  const {data: bytes} = useQuery({
    queryKey: ['baseMapThumbnail', source.id, source.revision, tile],
    queryFn: ({signal}) =>
      tile && tiles.getTile(source, tile.z, tile.x, tile.y, signal),
  });
  return (
    <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-input border border-divider bg-page">
      {bytes ? (
        <TileImage bytes={bytes} />
      ) : (
        <MapIcon size={24} color={colors.secondary} />
      )}
    </View>
  );
}
