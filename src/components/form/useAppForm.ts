import {yupResolver} from '@hookform/resolvers/yup';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {AnyObjectSchema, InferType} from 'yup';

import {ApiError, hasErrorCode} from '../../api/errors';
import {useAppNavigation} from '../../navigation/types';
import {describeError, translateErrorCode} from '../../utils/i18n';
import {useDialogs} from '../dialogs/useDialogs';

export type AppForm<Values extends FieldValues> = UseFormReturn<Values>;

export function useAppForm<Schema extends AnyObjectSchema>(
  schema: Schema,
  defaultValues: DefaultValues<InferType<Schema>>,
): AppForm<InferType<Schema>> {
  return useForm({resolver: yupResolver(schema) as Resolver<InferType<Schema>>, defaultValues});
}

/**
 * Returns the submit button's handler. An error that save throws is shown on the form and under its
 * fields. If the user has left the form, it is rethrown, and the button shows it as a toast.
 */
export function useSubmit<Values extends FieldValues>(
  form: AppForm<Values>,
  save: (values: Values) => Promise<unknown>,
): () => Promise<void> {
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function saveValues(values: Values) {
    try {
      await save(values);
    } catch (error) {
      if (!isMounted.current) {
        throw error;
      }
      for (const {field, code} of error instanceof ApiError ? error.fields : []) {
        form.setError(field as Path<Values>, {message: code}, {shouldFocus: true});
      }
      // The text of "required" makes sense only under its field.
      if (hasErrorCode(error, 'required')) {
        reportInvalidFields();
      } else {
        form.setError('root', {message: describeError(error)});
      }
    }
  }

  function reportInvalidFields() {
    form.setError('root', {message: translateErrorCode('validation_failed')});
  }

  return () => form.handleSubmit(saveValues, reportInvalidFields)();
}

/** Asks before leaving a form with unsaved edits. Navigation from the submit handler passes freely. */
export function useDiscardGuard<Values extends FieldValues>({control}: AppForm<Values>): void {
  const {isDirty, isSubmitting} = useFormState({control});
  useDiscardConfirmation(isDirty && !isSubmitting);
}

/** Asks before leaving the screen while hasEdits is true, and calls onDiscard if the user leaves. */
export function useDiscardConfirmation(hasEdits: boolean, onDiscard?: () => unknown): void {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  usePreventRemove(hasEdits, async ({data}) => {
    const shouldDiscard = await dialogs.confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
    if (shouldDiscard) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
