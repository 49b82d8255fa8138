import type {ReactElement} from 'react';

import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface OptionListProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** Picks one option, and closes. */
export function OptionSheet<Value extends string | undefined>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionListProps<Value> & {onClose: () => void}): ReactElement {
  return (
    <MenuSheet title={title} onClose={onClose}>
      {options.map(option => (
        <MenuRow
          key={option.value ?? ''}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          description={option.description}
          trailing={option.value === value ? <Icon name="check" color="accent" /> : null}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </MenuSheet>
  );
}
