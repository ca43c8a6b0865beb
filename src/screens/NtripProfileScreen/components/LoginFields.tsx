import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {TextField} from '@/components/fields/TextField';
import {colors} from '@/constants/theme';

import type {ProfileValues} from '../profileValues';

export function LoginFields() {
  const {t} = useTranslation('gnss');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const user = useController<ProfileValues, 'user'>({
    name: 'user',
    rules: {validate: text => !text.includes(':') || t('errors.user')},
  });
  const password = useController<ProfileValues, 'password'>({name: 'password'});
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      <TextField
        className="grow basis-48"
        ref={user.field.ref}
        label={t('ntrip.user')}
        autoCapitalize="none"
        autoCorrect={false}
        value={user.field.value}
        error={user.fieldState.error?.message}
        onChangeText={user.field.onChange}
      />
      <TextField
        className="grow basis-48"
        label={t('ntrip.password')}
        hint={t('ntrip.passwordHint')}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isPasswordVisible}
        value={password.field.value}
        onChangeText={password.field.onChange}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color={colors.secondary}
            label={t(
              isPasswordVisible ? 'ntrip.hidePassword' : 'ntrip.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </View>
  );
}
