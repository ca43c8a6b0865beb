import {useNavigation} from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LAST_BACKUP_SETTING} from '@/archive/createBackup';
import {Button} from '@/components/buttons/Button';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useSetting} from '@/hooks/useSetting';

export function BackupStatus() {
  const {t} = useTranslation('archive');
  const navigation = useNavigation();
  const {formatAge} = useLocaleFormat();
  const {value: lastBackupAt, isLoaded} = useSetting(LAST_BACKUP_SETTING);
  return (
    <View
      className={mergeClassNames(
        '-mb-1 -me-3 -mt-2 flex-row items-center gap-2',
        isLoaded ? 'opacity-100' : 'opacity-0',
      )}>
      {lastBackupAt === null ? (
        <ShieldAlert size={20} color={colors.warning} />
      ) : (
        <ShieldCheck size={20} color={colors.success} />
      )}
      <Text
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-small text-secondary">
        {lastBackupAt === null
          ? t('backup.never')
          : t('backup.last', {age: formatAge(lastBackupAt)})}
      </Text>
      <Button
        variant="text"
        label={t('backup.action')}
        onPress={() => navigation.navigate('Backup')}
      />
    </View>
  );
}
