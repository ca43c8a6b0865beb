import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';

import {hasFreshPositionAtom} from '@/atoms/livePosition';
import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {MapPanel} from '@/components/layout/MapPanel';
import {usePermission} from '@/hooks/usePermission';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';
import {INTERVAL_SETTING} from '@/survey/tracks/intervalSetting';

import {useMapState} from '../../mapState';
import {PanelHeader} from '../PanelHeader';
import {IntervalPicker} from './IntervalPicker';

export function NewTrackPanel() {
  const {t} = useTranslation(['track', 'tools']);
  const {tracks, services} = useRuntime();
  const {projectId, isFollowingAtom} = useMapState();
  const setIsFollowing = useSetAtom(isFollowingAtom);
  const {value: interval, setValue} = useSetting(INTERVAL_SETTING);
  const location = usePermission('location');
  const hasPosition = useAtomValue(hasFreshPositionAtom);
  const needsPermission =
    !hasPosition &&
    location.status !== undefined &&
    location.status !== 'granted';
  const start = useMutation({
    async mutationFn() {
      // Android shows the recording's notification only with this permission; it records either way.
      await services.permissions.request('notifications');
      await tracks.startTrack(projectId, interval);
      services.feedback.vibrate('record');
      setIsFollowing(true);
    },
  });
  return (
    <MapPanel
      header={
        <PanelHeader title={t('tools:names.track')} subtitle={t('screenOff')} />
      }
      footer={
        <Button
          variant="capture"
          className="mx-5 mb-3 mt-2"
          icon={Play}
          label={t('start')}
          isDisabled={needsPermission}
          isBusy={start.isPending}
          onPress={start.mutate}
        />
      }>
      {needsPermission ? (
        <Notice
          tone="warning"
          className="mx-5"
          message={t('needsLocation')}
          action={{
            label: t('allowLocation'),
            onPress: location.requestOrOpenSettings,
          }}
        />
      ) : (
        <IntervalPicker value={interval} onChange={setValue} />
      )}
    </MapPanel>
  );
}
