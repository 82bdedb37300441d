import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import type {IconName} from '../Icon';
import {MenuRow} from '../lists/MenuRow';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface OptionList<Value> {
  title: string;
  options: Option<Value>[];
  /** Marks the current option. A menu of actions has none. */
  selected?: Option<Value>;
}

export function OptionSheet<Value>({
  title,
  options,
  selected,
  onSelect,
}: OptionList<Value> & {onSelect(option: Option<Value>): void}): ReactElement {
  return (
    <Sheet title={title}>
      <ScrollView>
        {options.map((option, index) => (
          <MenuRow
            key={index}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={option === selected}
            onPress={() => onSelect(option)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
