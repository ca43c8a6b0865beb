import {useAtomValue} from 'jotai';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {satellitesAtom} from '@/atoms/gnss';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {LEFT_TO_RIGHT_STYLE} from '@/constants/theme';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {CONSTELLATIONS} from '@/models/fix';
import type {Receiver} from '@/models/receiver';

import {NoDetailsState} from './NoDetailsState';
import {SignalBars} from './SignalBars';
import {SkyPlot} from './SkyPlot';

export function SatelliteOverview({receiver}: {receiver: Receiver | null}) {
  const {t} = useTranslation('gnss');
  const satellites = useAtomValue(satellitesAtom);
  const isTablet = useIsTablet();
  const isSideBySide = useIsLandscape() && !isTablet;
  const stackedPlotClassName = isTablet
    ? 'w-full max-w-[520px]'
    : 'w-full max-w-[284px]';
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
    <View className="gap-1.5 px-5 pt-2">
      <View
        className={mergeClassNames(
          'items-center gap-2',
          isSideBySide && 'flex-row',
        )}>
        <SkyPlot
          satellites={satellites}
          className={isSideBySide ? 'w-3/5' : stackedPlotClassName}
        />
        <View
          className={mergeClassNames(
            'flex-row flex-wrap justify-around gap-x-1 gap-y-2',
            isSideBySide ? 'flex-1 gap-x-5' : 'w-full',
          )}
          style={LEFT_TO_RIGHT_STYLE}>
          {groups.map(group => (
            <SignalBars key={group.constellation} {...group} />
          ))}
        </View>
      </View>
      <Text className="text-center text-caption text-secondary">
        {t('sky.legend')}
      </Text>
    </View>
  );
}
