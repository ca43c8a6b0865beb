import {FlashList} from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {MergeChoices} from '@/archive/merge/applyMerge';
import type {MergeSide} from '@/archive/merge/mergeReplicas';
import type {
  MergeConflict,
  MergeItem,
  MergePreview,
} from '@/archive/merge/previewMerge';
import {undoLastMerge} from '@/archive/merge/undoLastMerge';
import {mergeArchive} from '@/archive/receiveProject';
import type {UnpackedArchive} from '@/archive/unpackArchive';
import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {Notice} from '@/components/feedback/Notice';
import {TaskProgress} from '@/components/feedback/TaskProgress';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';
import {useToast} from '@/hooks/useToast';
import {describeError} from '@/locales/translateMessage';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {Project} from '@/models/project';

import {describeMergeItem} from '../describeMergeItem';
import {useShowProject} from '../hooks/useShowProject';
import {countGroupItems, listGroupItems, MERGE_GROUPS} from '../mergeGroups';
import {ConflictCard} from './ConflictCard';
import {MergeMap} from './MergeMap';
import {MergeSummary} from './MergeSummary';

interface MergeReviewProps {
  archive: UnpackedArchive;
  project: Project;
  preview: MergePreview;
}

export function MergeReview({archive, project, preview}: MergeReviewProps) {
  const {t} = useTranslation(['archive', 'common']);
  const runtime = useRuntime();
  const showProject = useShowProject();
  const {showUndoToast} = useToast();
  const firstGroup = MERGE_GROUPS.find(
    group => countGroupItems(preview, group) > 0,
  );
  const [group, setGroup] = useState(firstGroup ?? 'added');
  const [choices, setChoices] = useState<MergeChoices>({});
  const merging = useTask(
    (_: void, options) => mergeArchive(runtime, archive, choices, options),
    {
      onSuccess() {
        if (firstGroup) {
          showUndoToast(t('merge.done', {name: project.name}), () =>
            undoLastMerge(runtime, project.id),
          );
        }
      },
    },
  );
  // After the render that lifts the guard against leaving the screen.
  useEffect(() => {
    if (merging.isSuccess) {
      showProject(project.id);
    }
  }, [merging.isSuccess, showProject, project.id]);

  const chooseSide = (conflicts: MergeConflict[], side: MergeSide) =>
    setChoices({
      ...choices,
      ...Object.fromEntries(conflicts.map(conflict => [conflict.key, side])),
    });
  const renderItem = ({item}: {item: MergeItem | MergeConflict}) =>
    'key' in item ? (
      <ConflictCard
        conflict={item}
        side={choices[item.key]}
        onChoose={side => chooseSide([item], side)}
      />
    ) : (
      <Row {...describeMergeItem(item)} />
    );
  const items = listGroupItems(preview, group);
  const unlistedCount = countGroupItems(preview, group) - items.length;
  const unresolvedCount =
    preview.conflicts.length - Object.keys(choices).length;
  const footer = merging.isPending ? (
    <TaskProgress label={t('merge.merging')} task={merging} />
  ) : (
    <>
      {merging.failure && (
        <Notice tone="danger" message={describeError(merging.failure)} />
      )}
      {unresolvedCount > 0 && (
        <Text
          maxFontSizeMultiplier={1.5}
          className="font-semibold text-small text-warning">
          {t('merge.unresolved', {count: unresolvedCount})}
        </Text>
      )}
      <Button
        label={t(firstGroup ? 'open.merge' : 'common:actions.done')}
        isDisabled={unresolvedCount > 0}
        onPress={merging.mutate}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('merge.title')}
      subtitle={project.name}
      isScrollable={false}
      aside={
        <MergeMap
          className="flex-1 rounded-button"
          projectId={project.id}
          preview={preview}
        />
      }
      footer={footer}>
      {firstGroup ? (
        <FlashList
          data={items}
          extraData={choices}
          getItemType={() => group}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={renderItem}
          ListHeaderComponent={
            <MergeSummary
              projectId={project.id}
              preview={preview}
              group={group}
              onSelectGroup={setGroup}
              onChooseAll={side => chooseSide(preview.conflicts, side)}
            />
          }
          ListFooterComponent={
            unlistedCount > 0 ? (
              <Text className="p-5 text-secondary">
                {t('merge.moreItems', {count: unlistedCount})}
              </Text>
            ) : null
          }
        />
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('merge.nothingTitle')}
          message={t('merge.nothingMessage')}
        />
      )}
      <DiscardChangesSheet
        hasChanges={Object.keys(choices).length > 0 && !merging.isSuccess}
      />
    </ScreenLayout>
  );
}
