import type {ReactElement} from 'react';

import {MenuSheet} from '../../../components/MenuSheet';
import {RadioRow} from '../../../components/RadioRow';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` under the name of its filter. */
  shortLabel?: string;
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
        <RadioRow
          key={option.value ?? ''}
          isSelected={option.value === value}
          label={option.label}
          description={option.description}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </MenuSheet>
  );
}
