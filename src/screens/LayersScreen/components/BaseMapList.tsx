import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {CheckRow} from '@/components/rows/CheckRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {colors} from '@/constants/theme';
import {getBaseMapSetting} from '@/database/tileSources';
import {useRasterSources} from '@/hooks/useRasterSources';
import {useSetting} from '@/hooks/useSetting';
import {AddBaseMapSheet} from '@/modals/AddBaseMapSheet';

import {BaseMapRow} from './BaseMapRow';
import {OpacityField} from './OpacityField';

export function BaseMapList({projectId}: {projectId: string}) {
  const {t} = useTranslation('baseMaps');

  const {baseMaps, baseMap} = useRasterSources(projectId);
  const {value: choice, setValue: setChoice} = useSetting(
    getBaseMapSetting(projectId),
  );

  const [isAdding, setIsAdding] = useState(false);

  return (
    <View>
      <SectionHeader title={t('title')} />
      <View role="radiogroup" aria-label={t('title')}>
        {baseMaps.map(source => (
          <BaseMapRow
            key={source.id}
            projectId={projectId}
            source={source}
            isSelected={source.id === baseMap?.source.id}
            onSelect={() =>
              setChoice({...choice, baseMapId: source.id, isVisible: true})
            }
          />
        ))}
        <CheckRow
          role="radio"
          label={t('none')}
          description={t('noneDescription')}
          leading={
            <View className="h-12 w-12 items-center justify-center rounded-input bg-page">
              <Globe size={24} color={colors.secondary} />
            </View>
          }
          accessory={<View className="w-12" />}
          isChecked={baseMap === null}
          onPress={() => setChoice({...choice, isVisible: false})}
        />
      </View>
      {baseMap && (
        <View className="px-5 pt-3">
          <OpacityField
            label={t('opacity')}
            opacity={choice.opacity}
            onChange={opacity => setChoice({...choice, opacity})}
          />
        </View>
      )}
      <Button
        variant="text"
        className="mx-2 mb-4 mt-1 self-start"
        icon={Plus}
        label={t('add')}
        onPress={() => setIsAdding(true)}
      />
      <AddBaseMapSheet
        projectId={projectId}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </View>
  );
}
