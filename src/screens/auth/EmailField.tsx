import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type FieldProps, TextField} from '../../components';

export function EmailField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={t('auth.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
    />
  );
}
