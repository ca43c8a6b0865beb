import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {match, P} from 'ts-pattern';

import {Button} from '@/components/buttons/Button';
import {Badge} from '@/components/feedback/Badge';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {TileImage} from '@/components/TileImage';
import {colors} from '@/constants/theme';
import {describeError} from '@/locales/translateMessage';

import type {BaseMapValues} from '../hooks/useEditedBaseMap';
import {useTestTile} from '../hooks/useTestTile';

interface TestTileProps {
  projectId: string;
  /** Fills the side panel, with the tile above its status. */
  isAside?: boolean;
}

export function TestTile({projectId, isAside = false}: TestTileProps) {
  const {t} = useTranslation(['baseMaps', 'common']);
  const query = useTestTile(projectId, useWatch() as BaseMapValues);
  const describe = (text: string) => (
    <Text className="text-small text-secondary">{text}</Text>
  );
  const [picture, status] = match(query)
    .with({isFetching: true}, () => [
      <ActivityIndicator color={colors.brand} />,
      describe(t('editor.testRunning')),
    ])
    .with({isError: true}, ({error}) => [
      <ImageOff size={32} color={colors.danger} />,
      <>
        <Text role="alert" className="font-medium text-small text-danger">
          {describeError(error)}
        </Text>
        <Button
          variant="text"
          className="-mb-2 -ms-3"
          label={t('common:actions.retry')}
          onPress={query.refetch}
        />
      </>,
    ])
    .with({data: P.nonNullable}, ({data}) => [
      <TileImage bytes={data} />,
      <Badge
        tone="success"
        icon={CircleCheck}
        label={t('editor.testPassed')}
      />,
    ])
    .otherwise(({isSuccess}) => [
      <ImageIcon size={32} color={colors.inputBorder} />,
      describe(isSuccess ? t('editor.testEmpty') : t('editor.testPrompt')),
    ]);
  return (
    <View
      className={
        isAside
          ? 'flex-1 gap-2'
          : 'mx-5 mt-4 flex-row items-center gap-3 rounded-card border border-divider p-2'
      }>
      <View
        className={mergeClassNames(
          'items-center justify-center overflow-hidden rounded-input',
          isAside ? 'flex-1 bg-divider' : 'h-24 w-24 bg-page',
        )}>
        {picture}
      </View>
      <View
        aria-live="polite"
        className={mergeClassNames('items-start gap-1', !isAside && 'flex-1')}>
        <Text className="font-semibold">{t('editor.testTile')}</Text>
        {status}
      </View>
    </View>
  );
}
