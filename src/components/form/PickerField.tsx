import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import type {Picker} from '../dialogs/PickerSheet';
import {useDialogs} from '../dialogs/useDialogs';
import {type FieldProps, PressableField} from './FieldFrame';

interface PickerFieldProps<Values extends FieldValues, Item>
  extends FieldProps<Values>, Omit<Picker<Item>, 'title'> {
  isClearable?: boolean;
  /** Called after the user picks another item or clears the field. */
  onChange?(item: Item | null): void;
}

/** A record chosen from a searchable list. The form's value is the whole record, or null. */
export function PickerField<Values extends FieldValues, Item extends {id: string}>({
  control,
  name,
  useItems,
  describeItem,
  emptyHint,
  isClearable,
  onChange,
  ...appearance
}: PickerFieldProps<Values, Item>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const dialogs = useDialogs();
  const selected: Item | null | undefined = field.value;

  function selectItem(item: Item | null | undefined) {
    if (item !== undefined && item?.id !== selected?.id) {
      field.onChange(item);
      onChange?.(item);
    }
  }

  return (
    <PressableField
      {...appearance}
      icon="magnify"
      text={selected ? describeItem(selected).title : undefined}
      errorCode={fieldState.error?.message}
      onPress={() =>
        dialogs
          .pickItem({title: appearance.label, useItems, describeItem, emptyHint})
          .then(selectItem)
      }
      onClear={isClearable ? () => selectItem(null) : undefined}
    />
  );
}
