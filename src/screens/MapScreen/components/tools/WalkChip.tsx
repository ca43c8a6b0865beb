import {useAtom, useSetAtom} from 'jotai';
import Footprints from 'lucide-react-native/icons/footprints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/buttons/Chip';

import {useMapState} from '../../mapState';
import {IntervalSheet} from '../../modals/IntervalSheet';

export function WalkChip() {
  const {t} = useTranslation('tools');
  const {walkIntervalAtom, isFollowingAtom} = useMapState();
  const [interval, setWalkInterval] = useAtom(walkIntervalAtom);
  const setIsFollowing = useSetAtom(isFollowingAtom);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Chip
        isCompact
        role="checkbox"
        icon={Footprints}
        label={t('walk.label')}
        isSelected={interval !== null}
        onPress={() => (interval ? setWalkInterval(null) : setIsChoosing(true))}
      />
      <IntervalSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        onStart={chosenInterval => {
          setWalkInterval(chosenInterval);
          setIsFollowing(true);
        }}
      />
    </>
  );
}
