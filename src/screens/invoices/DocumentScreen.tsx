import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type IncomingDocument, isBeingRead, useDocumentQuery} from '../../api/documents';
import {useApiMutation} from '../../api/mutations';
import {
  Button,
  IconButton,
  LoadingState,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {DocumentCard} from './DocumentCard';
import {DocumentLayout} from './DocumentLayout';
import {ReviewForm} from './ReviewForm';

export function DocumentScreen({route}: ScreenProps<'Document'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useDocumentQuery(id);
  const canApprove = useHasPermission('invoices.approve');
  const retryDocument = useApiMutation('post', '/documents/{id}/retry');

  const {status, invoice_status, file_key, version} = query.data ?? {};
  const isUnderReview = canApprove && (status === 'to_review' || status === 'failed');
  const canRetry =
    canApprove &&
    file_key !== undefined &&
    (status === 'failed' || status === 'rejected' || invoice_status === 'void');

  return (
    <Screen
      title={t(isUnderReview ? 'invoices.reviewTitle' : 'invoices.documentTitle')}
      isForm={isUnderReview}
      record={{entity: 'document', id}}
      actions={
        canRetry && (
          <IconButton
            icon="refresh"
            label={t('invoices.readAgain')}
            onPress={() => retryDocument({path: {id}, body: {version}})}
          />
        )
      }>
      <QueryView query={query}>
        {document => (
          <DocumentLayout document={document}>
            {isUnderReview ? (
              <ReviewForm key={document.version} document={document} />
            ) : (
              <DocumentOutcome document={document} />
            )}
          </DocumentLayout>
        )}
      </QueryView>
    </Screen>
  );
}

function DocumentOutcome({document}: {document: IncomingDocument}) {
  const {t} = useTranslation();
  const openInvoice = useRecordLink()('invoice', document.invoice_id);

  if (isBeingRead(document)) {
    return <LoadingState message={t('invoices.reading')} />;
  }
  return (
    <ScrollBody>
      <DocumentCard document={document} />
      {document.status === 'to_review' && (
        <Notice tone="info" message={t('invoices.awaitingApprover')} />
      )}
      {document.reject_reason && (
        <Notice
          tone="neutral"
          message={t('invoices.rejectedBecause', {reason: document.reject_reason})}
        />
      )}
      {openInvoice && <Button label={t('invoices.viewInvoice')} onPress={openInvoice} />}
    </ScrollBody>
  );
}
