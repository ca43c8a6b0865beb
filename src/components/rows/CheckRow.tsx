import {CheckMark} from './CheckMark';
import type {RowProps} from './Row';
import {Row} from './Row';

interface CheckRowProps extends Omit<RowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function CheckRow({isChecked, ...rowProps}: CheckRowProps) {
  return (
    <Row
      {...rowProps}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} shape={rowProps.role} />}
    />
  );
}
