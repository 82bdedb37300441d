import type {ReactElement} from 'react';
import {type Control, type FieldValues, useFormState} from 'react-hook-form';

import {Button, Notice} from '../../components';
import {translateErrorCode} from '../../utils/i18n';

interface AddLineButtonProps<Values extends FieldValues> {
  control: Control<Values>;
  label: string;
  lineCount: number;
  onPress(): unknown;
}

/** The foot of a form's list of lines. After a submit with none, it asks for one. */
export function AddLineButton<Values extends FieldValues>({
  control,
  lineCount,
  ...button
}: AddLineButtonProps<Values>): ReactElement {
  const {isSubmitted} = useFormState({control});
  return (
    <>
      {isSubmitted && lineCount === 0 && (
        <Notice tone="danger" message={translateErrorCode('too_few_items')} />
      )}
      <Button variant="outline" icon="plus" {...button} />
    </>
  );
}
