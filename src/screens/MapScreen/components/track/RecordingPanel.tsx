import {useMutation} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasFreshPositionAtom} from '@/atoms/livePosition';
import {trackProgressAtom} from '@/atoms/track';
import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {Notice} from '@/components/feedback/Notice';
import {MapPanel} from '@/components/layout/MapPanel';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useProject} from '@/hooks/useProject';
import {useRuntime} from '@/hooks/useRuntime';
import {useToast} from '@/hooks/useToast';
import {useUnits} from '@/hooks/useUnits';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {NameSheet} from '@/modals/NameSheet';
import type {TrackRecording} from '@/models/track';
import {EMPTY_PROGRESS} from '@/survey/tracks/trackProgress';

import {useRecordingStatus} from '../../hooks/useRecordingStatus';
import {useTrackTime} from '../../hooks/useTrackTime';
import {TOOLBAR_PANEL, useMapState} from '../../mapState';
import {PanelHeader} from '../PanelHeader';
import {ReadoutRow} from '../ReadoutRow';

export function RecordingPanel({recording}: {recording: TrackRecording}) {
  const {t} = useTranslation(['track', 'tools', 'common', 'editor']);
  const {tracks} = useRuntime();
  const {projectId, panelAtom} = useMapState();
  const setPanel = useSetAtom(panelAtom);
  const {data: project} = useProject(recording.projectId);
  const {pointCount, distanceM, ascentM} =
    useAtomValue(trackProgressAtom) ?? EMPTY_PROGRESS;
  const hasPosition = useAtomValue(hasFreshPositionAtom);
  const time = useTrackTime(recording);
  const {formatLength, formatHeight} = useUnits();
  const {formatDateTime} = useLocaleFormat();
  const {showToast} = useToast();
  const [openSheet, setOpenSheet] = useState<'finish' | 'discard' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const {isPaused} = recording;
  const {status, icon: StatusIcon, color} = useRecordingStatus(recording);
  const pause = useMutation({mutationFn: () => tracks.setPaused(!isPaused)});
  const discard = useMutation({
    mutationFn: () => tracks.discardTrack(),
    onSuccess: () => setPanel(TOOLBAR_PANEL),
  });
  const finishTrack = async (name: string) => {
    await tracks.finishTrack(name);
    setPanel(TOOLBAR_PANEL);
    showToast(t('tools:saved'));
  };
  return (
    <MapPanel
      header={
        <PanelHeader
          title={status}
          leading={<StatusIcon size={28} color={color} />}
          subtitle={
            recording.projectId === projectId
              ? t('pointCount', {count: pointCount})
              : project?.name
          }
          actions={
            <IconButton
              icon={Trash}
              label={t('discard.label')}
              color={colors.secondary}
              onPress={() => setOpenSheet('discard')}
            />
          }
        />
      }
      footer={
        <View className="flex-row gap-2 px-5 py-3">
          <Button
            variant={isPaused ? 'capture' : 'secondary'}
            className="min-h-16 flex-1"
            icon={isPaused ? Play : Pause}
            label={isPaused ? t('resume') : t('pause')}
            onPress={pause.mutate}
          />
          <Button
            className="flex-1"
            label={t('tools:finish')}
            onPress={() => setOpenSheet('finish')}
          />
        </View>
      }>
      <ReadoutRow
        readouts={[
          {label: t('time'), value: time},
          {label: t('distance'), value: formatLength(distanceM, 0)},
          {
            label: t('ascent'),
            value: ascentM === null ? null : formatHeight(ascentM, 0),
          },
        ]}
      />
      {!hasPosition && !isPaused && (
        <Notice tone="warning" className="mx-5" message={t('waiting')} />
      )}
      <NameSheet
        isVisible={openSheet === 'finish'}
        onClose={closeSheet}
        title={t('saveTitle')}
        label={t('editor:name')}
        submitLabel={t('common:actions.save')}
        initialName={t('defaultName', {
          time: formatDateTime(recording.startedAt),
        })}
        onSubmit={finishTrack}
      />
      <ConfirmSheet
        isVisible={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:discard.confirm')}
        isDestructive
        onConfirm={discard.mutate}
      />
    </MapPanel>
  );
}
