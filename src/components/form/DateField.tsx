import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';

import {useToday} from '../../hooks/useSession';
import {formatDate} from '../../utils/dates';
import {useDialogs} from '../dialogs/useDialogs';
import {type FieldProps, PressableField} from './FieldFrame';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** A posting cannot be dated after today. */
  isPostingDate?: boolean;
  isClearable?: boolean;
}

/** The form's value is YYYY-MM-DD, or "" for no date. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  isPostingDate,
  isClearable,
  ...appearance
}: DateFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const dialogs = useDialogs();
  const today = useToday();

  async function pickDate() {
    const date = await dialogs.pickDate({
      title: appearance.label,
      value: field.value || today,
      maximum: isPostingDate ? today : undefined,
    });
    if (date) {
      field.onChange(date);
    }
  }

  return (
    <PressableField
      {...appearance}
      icon="calendar"
      text={field.value ? formatDate(field.value) : undefined}
      errorCode={fieldState.error?.message}
      onPress={pickDate}
      onClear={isClearable ? () => field.onChange('') : undefined}
    />
  );
}
