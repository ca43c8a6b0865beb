import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {describeExportLosses} from '@/formats/export/describeExportLosses';
import type {ExportPlan} from '@/formats/export/ExportFormat';
import type {ExportFormatName} from '@/formats/export/exportFormats';
import {EXPORT_FORMATS} from '@/formats/export/exportFormats';
import {BottomSheet} from '@/modals/BottomSheet';

const MAX_LAYER_NAME_COUNT = 5;

interface ExportReportProps {
  plan: ExportPlan;
  format: ExportFormatName;
}

/** Says beside the Export button whether the format holds everything, and opens the list of what it does not. */
export function ExportReport({plan, format}: ExportReportProps) {
  const {t} = useTranslation(['exporting', 'archive']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {title} = EXPORT_FORMATS[format];
  const losses = describeExportLosses(plan, format);
  const listLayerNames = (names: string[]) => {
    const omittedCount = names.length - MAX_LAYER_NAME_COUNT;
    const text = names.slice(0, MAX_LAYER_NAME_COUNT).join(', ');
    return omittedCount > 0
      ? `${text} ${t('archive:merge.moreItems', {count: omittedCount})}`
      : text;
  };

  if (plan.featureCount === 0) {
    return <Notice tone="info" message={t('nothingSelected')} />;
  }
  if (losses.length === 0) {
    return (
      <Row
        className="rounded-input bg-success-tint px-3"
        hasDivider={false}
        leading={<CircleCheck size={22} color={colors.success} />}
        label={t('noLosses', {format: title})}
      />
    );
  }
  return (
    <>
      <Row
        className="rounded-input bg-warning-tint px-3"
        hasDivider={false}
        leading={<TriangleAlert size={22} color={colors.warning} />}
        label={t('lossCount', {format: title, count: losses.length})}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('report', {format: title})}>
        <View className="gap-2 px-5 pb-2">
          {losses.map(({message, layerNames}) => (
            <Notice
              key={message}
              tone="warning"
              title={layerNames && listLayerNames(layerNames)}
              message={message}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
