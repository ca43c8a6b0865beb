import type {PropsWithChildren} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SwitchRow} from '@/components/rows/SwitchRow';
import type {Login} from '@/tiles/credentials';
import {NO_LOGIN, parseUserInfo} from '@/tiles/credentials';
import {joinUrl, parseUrl} from '@/tiles/urls';

import {LoginFields} from './LoginFields';
import {TextField} from './TextField';

export interface ServerAddressValues extends Login {
  address: string;
  hasLogin: boolean;
}

export const EMPTY_SERVER_ADDRESS: ServerAddressValues = {
  ...NO_LOGIN,
  address: '',
  hasLogin: false,
};

export function getEnteredLogin({
  hasLogin,
  username,
  password,
}: ServerAddressValues): Login {
  return hasLogin ? {username, password} : NO_LOGIN;
}

interface ServerAddressFieldsProps {
  label: string;
  hint: string;
  placeholder: string;
  /** Returns what else is wrong with an HTTP address. */
  findProblem?: (address: string) => string | undefined;
}

/** The address and login of the enclosing `FormProvider`. Children go between the two. */
export function ServerAddressFields({
  findProblem,
  children,
  ...textProps
}: PropsWithChildren<ServerAddressFieldsProps>) {
  const {t} = useTranslation('baseMaps');
  const {setValue} = useFormContext<ServerAddressValues>();
  const {field: hasLogin} = useController<ServerAddressValues, 'hasLogin'>({
    name: 'hasLogin',
  });
  const {field: address, fieldState} = useController<
    ServerAddressValues,
    'address'
  >({
    name: 'address',
    rules: {
      validate: text =>
        parseUrl(text) ? findProblem?.(text) : t('errors.address'),
    },
  });

  const changeAddress = (text: string) => {
    const url = parseUrl(text);
    const previousUrl = parseUrl(address.value);
    // A password is for one host, and must not follow an edited address to another.
    if (previousUrl && previousUrl.origin !== url?.origin) {
      setValue('password', '');
    }
    if (url?.userInfo) {
      const {username, password} = parseUserInfo(url.userInfo);
      setValue('username', username);
      setValue('password', password);
      hasLogin.onChange(true);
    }
    address.onChange(
      url?.userInfo ? joinUrl(url) : text.replace(/[\r\n]/g, ''),
    );
  };

  return (
    <View>
      <TextField
        {...textProps}
        className="px-5 pt-2"
        multiline
        submitBehavior="blurAndSubmit"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address.value}
        error={fieldState.error?.message}
        onChangeText={changeAddress}
        onBlur={address.onBlur}
      />
      {children}
      <SwitchRow
        label={t('login.title')}
        description={t('login.description')}
        className="mt-2"
        hasDivider={false}
        isOn={hasLogin.value}
        onChange={hasLogin.onChange}
      />
      {hasLogin.value && (
        <View className="px-5 pb-2 pt-1">
          <LoginFields />
        </View>
      )}
    </View>
  );
}
