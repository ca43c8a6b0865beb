import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/Notice';
import {Row} from '@/components/Row';
import type {ExportPlan} from '@/formats/export/ExportFormat';
import type {ExportFormatName} from '@/formats/export/exportFormats';
import {EXPORT_FORMATS} from '@/formats/export/exportFormats';
import {listExportLosses} from '@/formats/export/planExport';
import {LENGTH_LABELS} from '@/geodesy/createUnitFormat';
import {describeDatumShift} from '@/geodesy/describeDatumShift';
import {WGS84} from '@/geodesy/systemProperties';
import {translateMessage} from '@/locales/translateMessage';

interface ExportReportProps {
  plan: ExportPlan;
  format: ExportFormatName;
}

/** The heights that the file will have, and what the format cannot hold. */
export function ExportReport({plan, format}: ExportReportProps) {
  const {t} = useTranslation('exporting');
  const {title, hasSeaLevelHeights, omitsSystem} = EXPORT_FORMATS[format];
  const heightTexts = plan.layers
    .filter(layer => layer.heightFeatureCount > 0)
    .map(({layer: {heightReference}, heightUnit}) => {
      const reference =
        hasSeaLevelHeights && heightReference === 'ellipsoidal'
          ? 'seaLevel'
          : heightReference;
      return t(`heightReferences.${reference}`, {
        unit: LENGTH_LABELS[heightUnit],
      });
    });
  const layerNamesByMessage = new Map<string, string[]>();
  for (const layer of plan.layers) {
    for (const {messageKey, parameters} of listExportLosses(
      layer,
      plan,
      format,
    )) {
      const message = translateMessage(messageKey, parameters);
      layerNamesByMessage.set(message, [
        ...(layerNamesByMessage.get(message) ?? []),
        layer.layer.name,
      ]);
    }
  }
  const lossLines = [...layerNamesByMessage].map(([message, names]) =>
    plan.layers.length > 1
      ? t('layerLoss', {layers: names.join(', '), message})
      : message,
  );
  const shift = describeDatumShift(plan.system);
  return (
    <>
      {heightTexts.length > 0 && (
        <Row
          icon={Mountain}
          label={t('heights')}
          value={[...new Set(heightTexts)].join('\n')}
        />
      )}
      <View className="gap-2 px-5 pt-4">
        {plan.featureCount === 0 && (
          <Notice tone="info" message={t('nothingSelected')} />
        )}
        {plan.featureCount > 0 && lossLines.length === 0 && (
          <Notice tone="success" message={t('noLosses')} />
        )}
        {lossLines.length > 0 && (
          <Notice
            tone="warning"
            title={t('report', {format: title})}
            message={lossLines.map(line => `• ${line}`).join('\n')}
          />
        )}
        {!shift.isKnown && <Notice tone="warning" message={shift.accuracy} />}
        {omitsSystem && plan.system.code !== WGS84.code && (
          <Notice tone="info" message={t('noSystemInFile', {format: title})} />
        )}
      </View>
    </>
  );
}
