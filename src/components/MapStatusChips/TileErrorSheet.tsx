import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {Text} from '@/components/Text';
import {describeError} from '@/locales/translateMessage';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {TileSource} from '@/models/tileSource';
import {isRefusal} from '@/tiles/serverRequests';

import {SourceLoginForm} from './SourceLoginForm';

interface TileErrorSheetProps extends SheetProps {
  failures: {source: TileSource; error: unknown}[];
}

/** Asks for a login where one is missing, as it is after a project or backup comes from another phone. */
export function TileErrorSheet({failures, ...sheetProps}: TileErrorSheetProps) {
  const {t} = useTranslation('baseMaps');
  return (
    <BottomSheet {...sheetProps} title={t('status.tileError')}>
      <View className="gap-4 px-5 pb-2">
        {failures.map(({source, error}) => (
          <View key={source.id} className="gap-4">
            <Notice
              tone="danger"
              title={source.name}
              message={describeError(error)}
            />
            {isRefusal(error) && (
              <SourceLoginForm source={source} onSaved={sheetProps.onClose} />
            )}
          </View>
        ))}
        <Text className="text-small text-secondary">
          {t('status.keepsTiles')}
        </Text>
      </View>
    </BottomSheet>
  );
}
