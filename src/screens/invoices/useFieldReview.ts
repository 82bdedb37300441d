import {useContext} from 'react';
import {type FieldPath, get, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {IncomingDocument} from '../../api/documents';
import type {AppForm, FieldProps} from '../../components';
import type {invoices} from '../../constants/strings/invoices';
import {MarkFieldContext} from './DocumentLayout';
import type {InvoiceValues} from './invoiceSchema';

const CONFIDENCE_THRESHOLD = 0.9;

type LabelledField = keyof typeof invoices.es.fields & FieldPath<InvoiceValues>;
type ReviewProps = Omit<FieldProps<InvoiceValues>, 'label'>;

export interface FieldReview {
  /** A field's link to the page and, until it is edited, its highlight or its QR confirmation. */
  getReviewProps(name: FieldPath<InvoiceValues>): ReviewProps;
  /** getReviewProps with the field's label. */
  getFieldProps(name: LabelledField): FieldProps<InvoiceValues>;
}

export function useFieldReview(
  {control}: AppForm<InvoiceValues>,
  document?: IncomingDocument,
): FieldReview {
  const {t} = useTranslation();
  const markField = useContext(MarkFieldContext);
  const {dirtyFields} = useFormState({control});

  function getReviewProps(name: FieldPath<InvoiceValues>): ReviewProps {
    const props = {control, name, onFocus: () => markField?.(name)};
    const [extractionKey] = name.split('.');
    if (get(dirtyFields, name)) {
      return props;
    }
    if ((document?.confidence?.[extractionKey] ?? 1) < CONFIDENCE_THRESHOLD) {
      return {...props, isHighlighted: true, hint: t('invoices.checkField')};
    }
    return document?.provenance?.qr_fields.includes(extractionKey)
      ? {...props, hint: t('invoices.confirmedByQr')}
      : props;
  }

  return {
    getReviewProps,
    getFieldProps: name => ({...getReviewProps(name), label: t(`invoices.fields.${name}`)}),
  };
}
