import type {ReactElement} from 'react';

import {useAppTheme} from '../theme/useAppTheme';
import {TouchableCard} from './Card';
import type {TouchableProps} from './Touchable';

/** One card of a group. The selected one has an accent border. */
export function RadioCard({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & {isSelected: boolean}): ReactElement {
  const {colors} = useAppTheme();
  return (
    <TouchableCard
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[style, isSelected && {borderColor: colors.accent}]}
    />
  );
}
