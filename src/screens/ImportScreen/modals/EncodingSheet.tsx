import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {ENCODING_SCRIPTS, listEncodingSamples} from '@/formats/text/encodings';
import type {SheetProps} from '@/modals/BottomSheet';
import {OptionSheet} from '@/modals/OptionSheet';

interface EncodingSheetProps extends SheetProps {
  value?: string | null;
  /** Text of the file, which each option shows as it would read. */
  sampleBytes?: Uint8Array;
  onSelect: (encoding: string) => void;
}

export function EncodingSheet({
  value,
  sampleBytes,
  ...sheetProps
}: EncodingSheetProps) {
  const {t} = useTranslation('importing');
  const options = useMemo(
    () =>
      listEncodingSamples(sampleBytes).map(({encoding, text}) => ({
        value: encoding as string,
        label: `${t(`scripts.${ENCODING_SCRIPTS[encoding]}`)} (${encoding.toUpperCase()})`,
        description: text,
      })),
    [sampleBytes, t],
  );
  return (
    <OptionSheet
      {...sheetProps}
      title={t('encoding')}
      options={options}
      value={value}
    />
  );
}
