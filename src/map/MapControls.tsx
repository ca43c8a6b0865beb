import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {mergeClassNames} from '@/components/mergeClassNames';
import {colors, shadows} from '@/constants/theme';

import {NorthButton} from './components/NorthButton';
import type {MapViewRef} from './types';

interface MapControlsProps {
  mapRef: RefObject<MapViewRef | null>;
  isFollowing?: boolean;
  /** Without it there is no follow button. */
  onFollowingChange?: (isFollowing: boolean) => void;
  /** Positions the column of buttons. */
  className?: string;
}

export function MapControls({
  mapRef,
  isFollowing = false,
  onFollowingChange,
  className,
}: MapControlsProps) {
  const {t} = useTranslation('mapView');
  return (
    <View
      pointerEvents="box-none"
      className={mergeClassNames('gap-2.5', className)}>
      <NorthButton mapRef={mapRef} />
      <View className="rounded-full bg-white" style={shadows.floating}>
        <IconButton
          icon={Plus}
          label={t('zoomIn')}
          className="h-[52px] w-[52px]"
          onPress={() => mapRef.current?.zoomBy(1)}
        />
        <IconButton
          icon={Minus}
          label={t('zoomOut')}
          className="h-[52px] w-[52px]"
          onPress={() => mapRef.current?.zoomBy(-1)}
        />
      </View>
      {onFollowingChange && (
        <IconButton
          variant="floating"
          icon={isFollowing ? LocateFixed : Locate}
          label={isFollowing ? t('stopFollowing') : t('follow')}
          color={isFollowing ? colors.position : colors.ink}
          onPress={() => onFollowingChange(!isFollowing)}
        />
      )}
    </View>
  );
}
