import {useAtomValue} from 'jotai';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {satellitesAtom} from '@/atoms/gnss';
import {Text} from '@/components/Text';
import {CONSTELLATIONS} from '@/models/fix';
import type {Receiver} from '@/models/receiver';

import {NoDetailsState} from './NoDetailsState';
import {SignalBars} from './SignalBars';
import {SkyPlot} from './SkyPlot';

export function SatelliteOverview({receiver}: {receiver: Receiver | null}) {
  const {t} = useTranslation('gnss');
  const satellites = useAtomValue(satellitesAtom);
  if (satellites.length === 0) {
    return (
      <NoDetailsState
        receiver={receiver}
        icon={Satellite}
        title={t('sky.emptyTitle')}
        message={t('sky.emptyMessage')}
      />
    );
  }
  const groups = CONSTELLATIONS.map(constellation => ({
    constellation,
    satellites: satellites.filter(item => item.constellation === constellation),
  })).filter(group => group.satellites.length > 0);
  return (
    <View className="items-center gap-2 px-5 pb-1 pt-2">
      <SkyPlot satellites={satellites} />
      <View className="w-full flex-row flex-wrap gap-2">
        {groups.map(group => (
          <SignalBars key={group.constellation} {...group} />
        ))}
      </View>
      <Text className="text-center text-caption text-secondary">
        {t('sky.legend')}
      </Text>
    </View>
  );
}
