import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {SourceChoices} from '@/formats/import/ImportSource';
import type {SourcePreview} from '@/formats/import/previewSource';
import {describeError} from '@/locales/translateMessage';
import {CoordinateSystemSheet} from '@/modals/CoordinateSystemSheet';

import {EncodingSheet} from '../modals/EncodingSheet';

interface QuestionCardProps {
  preview: SourcePreview;
  onChange: (changes: SourceChoices) => void;
}

/** Takes the place of the map until the source's open question is answered. */
export function QuestionCard({
  preview: {question, source, csvLayout},
  onChange,
}: QuestionCardProps) {
  const {t} = useTranslation('importing');
  const [openSheet, setOpenSheet] = useState<'system' | 'encoding' | null>(
    null,
  );
  if (!question) {
    return null;
  }
  const closeSheet = () => setOpenSheet(null);
  const pairIndexes = [
    csvLayout?.columns.x ?? 0,
    csvLayout?.columns.y ?? 0,
  ].sort((first, second) => first - second);
  const [firstValue, secondValue] = pairIndexes.map(
    index => csvLayout?.firstRow[index] ?? '',
  );
  return (
    <View
      role="alert"
      className="mx-5 mt-2 gap-3 rounded-card bg-warning-tint p-4">
      <View className="flex-row items-center gap-2">
        <CircleHelp size={22} color={colors.warning} />
        <Text numberOfLines={2} className="flex-1 font-bold text-warning">
          {source.name}
        </Text>
      </View>
      <Text>
        {question.type === 'encoding'
          ? describeError(question.error)
          : t(`questions.${question.type}`)}
      </Text>
      {question.type === 'encoding' && (
        <Button
          label={t('chooseEncoding')}
          onPress={() => setOpenSheet('encoding')}
        />
      )}
      {(question.type === 'system' || question.type === 'systemMismatch') && (
        <Button
          label={t('chooseSystem')}
          onPress={() => setOpenSheet('system')}
        />
      )}
      {question.type === 'axisOrder' && (
        <>
          <Button
            variant="secondary"
            label={t('csv.axisAnswers.xy', {firstValue, secondValue})}
            onPress={() => onChange({axisOrder: 'xy'})}
          />
          <Button
            variant="secondary"
            label={t('csv.axisAnswers.yx', {firstValue, secondValue})}
            onPress={() => onChange({axisOrder: 'yx'})}
          />
        </>
      )}
      <CoordinateSystemSheet
        isVisible={openSheet === 'system'}
        onClose={closeSheet}
        onSelect={system => onChange({system})}
      />
      <EncodingSheet
        isVisible={openSheet === 'encoding'}
        onClose={closeSheet}
        sampleBytes={
          question.type === 'encoding' ? question.error.sampleBytes : undefined
        }
        onSelect={encoding => onChange({encoding})}
      />
    </View>
  );
}
