import {useState} from 'react';

import {SliderField} from '@/components/fields/SliderField';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';

interface OpacityFieldProps {
  label: string;
  opacity: number;
  /** Called when a drag ends, so that one drag is one write. */
  onChange: (opacity: number) => void;
}

export function OpacityField({label, opacity, onChange}: OpacityFieldProps) {
  const {formatPercent} = useLocaleFormat();
  const [draggedOpacity, setDraggedOpacity] = useState<number | null>(null);
  const value = draggedOpacity ?? opacity;
  return (
    <SliderField
      label={label}
      valueText={formatPercent(value)}
      value={value}
      minimum={0.1}
      maximum={1}
      step={0.1}
      onChange={setDraggedOpacity}
      onChangeEnd={onChange}
    />
  );
}
