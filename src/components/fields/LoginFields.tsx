import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Login} from '@/tiles/credentials';

import {TextField} from './TextField';

/** The `username` and `password` of the enclosing `FormProvider`. */
export function LoginFields() {
  const {t} = useTranslation('baseMaps');
  const {field: username} = useController<Login>({name: 'username'});
  const {field: password} = useController<Login>({name: 'password'});
  return (
    <View className="gap-4">
      <TextField
        label={t('login.username')}
        autoCapitalize="none"
        autoCorrect={false}
        value={username.value}
        onChangeText={username.onChange}
      />
      <TextField
        label={t('login.password')}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry
        value={password.value}
        onChangeText={password.onChange}
      />
    </View>
  );
}
