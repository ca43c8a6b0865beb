import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {Notice} from '@/components/feedback/Notice';
import {QueryView} from '@/components/feedback/QueryView';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {ACTIVE_NTRIP_PROFILE_ID} from '@/database/ntripProfiles';
import {useNtripSetup} from '@/hooks/useNtripSetup';
import {useSetting} from '@/hooks/useSetting';

import {StreamStatus} from './StreamStatus';

interface NtripTabProps {
  hasReceiver: boolean;
  onOpenReceivers: () => void;
}

export function NtripTab({hasReceiver, onOpenReceivers}: NtripTabProps) {
  const {t} = useTranslation('gnss');
  const navigation = useNavigation();
  const setupQuery = useNtripSetup();
  const {setValue: setActiveId} = useSetting(ACTIVE_NTRIP_PROFILE_ID);
  return (
    <>
      {!hasReceiver && (
        <Notice
          className="mx-5 mt-4"
          tone="info"
          message={t('ntrip.needsReceiver')}
          action={{label: t('ntrip.chooseReceiver'), onPress: onOpenReceivers}}
        />
      )}
      <QueryView query={setupQuery}>
        {({profiles, activeProfile}) =>
          profiles.length === 0 ? (
            <EmptyState
              icon={RadioTower}
              title={t('ntrip.emptyTitle')}
              message={t('ntrip.emptyMessage')}
            />
          ) : (
            <>
              {hasReceiver && activeProfile && (
                <StreamStatus profile={activeProfile} />
              )}
              <SectionHeader title={t('ntrip.profiles')} />
              {profiles.map(({id, mountpoint, host, port}) => (
                <SwitchRow
                  key={id}
                  label={mountpoint}
                  description={`${host}:${port}`}
                  isOn={id === activeProfile?.id}
                  onChange={isOn => setActiveId(isOn ? id : null)}
                  accessory={
                    <IconButton
                      icon={Pencil}
                      label={t('ntrip.editProfile', {name: mountpoint})}
                      onPress={() =>
                        navigation.navigate('NtripProfile', {profileId: id})
                      }
                    />
                  }
                />
              ))}
            </>
          )
        }
      </QueryView>
    </>
  );
}
