import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {spacing} from '../../constants/theme';
import {ActionBar} from '../ActionBar';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {Screen} from '../Screen';
import {type AppForm, useDiscardGuard, useSubmit} from './useAppForm';

/** Keeps the focused field clear of a total bar and an action bar. */
const FOOTER_CLEARANCE = 140;

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: AppForm<Values>;
  onSubmit(values: Values): Promise<unknown>;
  submitLabel?: string;
  /** Pinned above the submit button, such as a TotalBar. */
  summary?: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  submitLabel,
  summary,
  children,
}: PropsWithChildren<FormScreenProps<Values>>): ReactElement {
  const {t} = useTranslation();
  const submit = useSubmit(form, onSubmit);

  return (
    <Screen title={title} isForm>
      <FormBody form={form}>{children}</FormBody>
      {summary}
      <ActionBar>
        <Button variant="success" label={submitLabel ?? t('common.save')} onPress={submit} />
      </ActionBar>
    </Screen>
  );
}

/** The scrolling fields, the form's error and the discard guard, for a form with its own frame. */
export function FormBody<Values extends FieldValues>({
  form,
  children,
}: PropsWithChildren<{form: AppForm<Values>}>): ReactElement {
  useDiscardGuard(form);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.fields}>
        {children}
      </KeyboardAwareScrollView>
      <FormError form={form} />
    </>
  );
}

export function FormError<Values extends FieldValues>({
  form,
}: {
  form: AppForm<Values>;
}): ReactElement | null {
  const message = useFormState({control: form.control}).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  fields: {gap: spacing.md, padding: spacing.gutter},
});
