import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {Row} from '@/components/rows/Row';
import {
  EXPORT_FORMAT_NAMES,
  EXPORT_FORMATS,
} from '@/formats/export/exportFormats';
import {WGS84} from '@/geodesy/systemProperties';
import {CoordinateSystemSheet} from '@/modals/CoordinateSystemSheet';

import type {FileChoice} from '../hooks/useFileChoice';

const CATALOGUE_OPTION_INDEX = -1;

export function FileSection({choice}: {choice: FileChoice}) {
  const {t} = useTranslation(['exporting', 'coordinates']);
  const [isCatalogueVisible, setIsCatalogueVisible] = useState(false);
  const {format, systems, system, setSystem} = choice;
  const {title, isWgs84Only} = EXPORT_FORMATS[format];
  return (
    <>
      <OptionRow
        icon={FileText}
        label={t('format')}
        options={EXPORT_FORMAT_NAMES.map(value => ({
          value,
          label: EXPORT_FORMATS[value].title,
          description: t(`formats.${value}`),
        }))}
        value={format}
        onChange={choice.setFormat}
      />
      {isWgs84Only ? (
        <Row
          icon={Globe}
          label={t('coordinates:title')}
          description={t('wgs84Only', {format: title})}
          value={WGS84.name}
        />
      ) : (
        <OptionRow
          icon={Globe}
          label={t('coordinates:title')}
          options={[
            ...systems.map(({name, code}, index) => ({
              value: index,
              label: name,
              description: code ?? undefined,
            })),
            {value: CATALOGUE_OPTION_INDEX, label: t('otherSystem')},
          ]}
          value={systems.indexOf(system)}
          onChange={index =>
            index === CATALOGUE_OPTION_INDEX
              ? setIsCatalogueVisible(true)
              : setSystem(systems[index])
          }
        />
      )}
      <CoordinateSystemSheet
        isVisible={isCatalogueVisible}
        onClose={() => setIsCatalogueVisible(false)}
        near={choice.projectCenter}
        onSelect={setSystem}
      />
    </>
  );
}
