import {type FieldPath, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {IncomingDocument} from '../../api/documents';
import type {AppForm, FieldProps} from '../../components';
import type {invoices} from '../../constants/strings/invoices';
import type {InvoiceValues} from './invoiceSchema';

const CONFIDENCE_THRESHOLD = 0.9;

type LabelledField = keyof typeof invoices.es.fields & FieldPath<InvoiceValues>;
type ReviewProps = Omit<FieldProps<InvoiceValues>, 'name' | 'label'>;

export interface FieldReview {
  /** The control, and the highlight of a value that was read with low confidence and is not edited yet. */
  getReviewProps(name: keyof InvoiceValues): ReviewProps;
  /** getReviewProps with the field's name and label. */
  getFieldProps(name: LabelledField): FieldProps<InvoiceValues>;
}

export function useFieldReview(
  {control}: AppForm<InvoiceValues>,
  document?: IncomingDocument,
): FieldReview {
  const {t} = useTranslation();
  const {dirtyFields} = useFormState({control});

  function getReviewProps(name: keyof InvoiceValues): ReviewProps {
    const confidence = document?.confidence?.[name] ?? 1;
    if (confidence < CONFIDENCE_THRESHOLD && dirtyFields[name] !== true) {
      return {control, isHighlighted: true, hint: t('invoices.checkField')};
    }
    return {control};
  }

  return {
    getReviewProps,
    getFieldProps: name => ({...getReviewProps(name), name, label: t(`invoices.fields.${name}`)}),
  };
}
