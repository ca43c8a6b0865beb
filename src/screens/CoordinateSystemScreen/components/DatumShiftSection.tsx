import {useMutation} from '@tanstack/react-query';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Move from 'lucide-react-native/icons/move';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {colors} from '@/constants/theme';
import {describeDatumShift, isOnWgs84} from '@/geodesy/describeDatumShift';
import {applyShiftGrid, importShiftGrid} from '@/geodesy/shiftGrids';
import {useRuntime} from '@/hooks/useRuntime';
import {OptionSheet} from '@/modals/OptionSheet';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {useShiftOptions} from '../hooks/useShiftOptions';

interface DatumShiftSectionProps {
  projectId: string;
  system: CoordinateSystem;
  position: Position | null;
  onChange: (system: CoordinateSystem) => void;
}

export function DatumShiftSection({
  projectId,
  system,
  position,
  onChange,
}: DatumShiftSectionProps) {
  const {t} = useTranslation('coordinates');
  const runtime = useRuntime();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = useShiftOptions(projectId, system, position);
  const {name, accuracy, isKnown} = describeDatumShift(system);
  const hasAlternatives = options.some(
    option => option.value !== system.datumShift?.name,
  );
  const gridImport = useMutation({
    async mutationFn() {
      const [document] = await runtime.services.documents.pick({
        allowsMultiple: false,
      });
      if (document) {
        onChange(
          applyShiftGrid(
            system,
            await importShiftGrid(runtime, projectId, system, document),
          ),
        );
      }
    },
  });
  return (
    <>
      <SectionHeader title={t('shift.title')} />
      {!isKnown && (
        <Notice className="mx-5 my-2" tone="warning" message={accuracy} />
      )}
      <Row
        icon={Move}
        label={name}
        description={isKnown ? accuracy : undefined}
        onPress={hasAlternatives ? () => setIsSheetVisible(true) : undefined}
      />
      {!isOnWgs84(system) && (
        <Row
          icon={Grid3x3}
          label={t('shift.importGrid')}
          description={t('shift.importGridHint')}
          isDisabled={gridImport.isPending}
          trailing={
            gridImport.isPending ? (
              <ActivityIndicator color={colors.brand} />
            ) : undefined
          }
          onPress={gridImport.mutate}
        />
      )}
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('shift.title')}
        options={options}
        value={system.datumShift?.name}
        onSelect={value =>
          onChange(
            options.find(option => option.value === value)?.system ?? system,
          )
        }
      />
    </>
  );
}
