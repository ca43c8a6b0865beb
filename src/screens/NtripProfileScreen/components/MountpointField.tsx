import List from 'lucide-react-native/icons/list';
import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {TextField} from '@/components/fields/TextField';
import type {CasterLogin} from '@/gnss/ntrip/request';
import type {Mountpoint} from '@/gnss/ntrip/sourcetable';
import {BottomSheet} from '@/modals/BottomSheet';

import type {ProfileValues} from '../profileValues';
import {normalizeMountpoint, parseProfileValues} from '../profileValues';
import {MountpointList} from './MountpointList';

export function MountpointField() {
  const {t} = useTranslation('gnss');
  const {trigger, getValues, setValue} = useFormContext<ProfileValues>();
  const [login, setLogin] = useState<CasterLogin | null>(null);
  const {field, fieldState} = useController<ProfileValues, 'mountpoint'>({
    name: 'mountpoint',
    rules: {
      validate: text =>
        normalizeMountpoint(text) !== '' || t('errors.mountpoint'),
    },
  });
  const browseMountpoints = async () => {
    if (await trigger(['host', 'port', 'user'], {shouldFocus: true})) {
      setLogin(parseProfileValues(getValues()));
    }
  };
  const selectMountpoint = ({name, requiresGga}: Mountpoint) => {
    field.onChange(name);
    if (requiresGga) {
      setValue('sendGga', true, {shouldDirty: true});
    }
    setLogin(null);
  };
  return (
    <View>
      <TextField
        ref={field.ref}
        label={t('ntrip.mountpoint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <Button
        className="-ms-3 mt-1 self-start"
        variant="text"
        icon={List}
        label={t('ntrip.browse')}
        onPress={browseMountpoints}
      />
      <BottomSheet
        isTall
        isVisible={login !== null}
        onClose={() => setLogin(null)}
        title={t('ntrip.browse')}>
        {login && <MountpointList login={login} onSelect={selectMountpoint} />}
      </BottomSheet>
    </View>
  );
}
