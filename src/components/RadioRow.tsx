import type {ReactElement} from 'react';

import {Icon} from './Icon';
import {MenuRow} from './MenuRow';

interface Props {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({isSelected, ...rowProps}: Props): ReactElement {
  return (
    <MenuRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check-circle" color="accent" />}
    />
  );
}
