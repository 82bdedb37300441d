import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type IncomingDocument, useCleanDocumentsQuery} from '../../api/documents';
import {isRejection} from '../../api/errors';
import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  CheckRow,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  TotalBar,
  useDialogs,
} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {currencies, formatMoney, sumDecimals, toDecimal} from '../../utils/decimals';
import {formatVoucherNumber} from '../../utils/fiscal';
import {describeError} from '../../utils/i18n';
import {formatBalances} from '../parties/balances';

/** The extraction of a clean document has every required field. */
function getEntry(document: IncomingDocument): Schemas['InvoiceEntry'] {
  return {...(document.extraction as Schemas['InvoiceEntry']), version: document.version};
}

function formatDebtChange(documents: IncomingDocument[]): string {
  const [ARS, USD] = currencies.map(currency =>
    sumDecimals(
      documents
        .map(getEntry)
        .filter(entry => entry.currency === currency)
        .map(({kind, total}) => toDecimal(total).times(kind === 'credit_note' ? -1 : 1)),
    ).toFixed(),
  );
  return formatBalances({ARS, USD}).join(' + ');
}

export function BatchApprovalScreen({navigation}: ScreenProps<'BatchApproval'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const query = useCleanDocumentsQuery();
  const approveDocument = useApiMutation('post', '/documents/{id}/approve');
  const [exclusions, setExclusions] = useState<Record<string, boolean>>({});
  const [errorMessages, setErrorMessages] = useState<Record<string, string>>({});
  const selected = (query.data ?? []).filter(({id}) => !exclusions[id]);

  async function approveSelected() {
    const isConfirmed = await dialogs.confirm({
      title: t('invoices.batchTitle'),
      message: t('invoices.batchEffect', {
        selectedCount: selected.length,
        amount: formatDebtChange(selected),
      }),
      confirmLabel: t('invoices.approve'),
    });
    if (!isConfirmed) {
      return;
    }

    const failures: Record<string, string> = {};
    for (const document of selected) {
      await approveDocument({path: {id: document.id}, body: getEntry(document)}).catch(error => {
        if (!isRejection(error)) {
          throw error;
        }
        failures[document.id] = describeError(error);
      });
    }
    setErrorMessages(failures);
    if (Object.keys(failures).length === 0) {
      dialogs.showToast(t('invoices.batchApproved', {selectedCount: selected.length}));
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('invoices.batchTitle')}>
      <QueryView query={query}>
        {documents => (
          <ScrollBody>
            <AppText color="textMuted">{t('invoices.batchHint')}</AppText>
            {documents.map(document => (
              <SelectableCard
                key={document.id}
                document={document}
                errorMessage={errorMessages[document.id]}
                isChecked={!exclusions[document.id]}
                onChange={isChecked => setExclusions({...exclusions, [document.id]: !isChecked})}
              />
            ))}
            {documents.length === 0 && (
              <EmptyState icon="check-all" title={t('invoices.batchEmpty')} />
            )}
          </ScrollBody>
        )}
      </QueryView>
      <TotalBar label={t('common.total')} value={formatDebtChange(selected)} />
      <ActionBar>
        <Button
          variant="success"
          label={`${t('invoices.approve')} (${selected.length})`}
          isDisabled={selected.length === 0}
          onPress={approveSelected}
        />
      </ActionBar>
    </Screen>
  );
}

interface SelectableCardProps {
  document: IncomingDocument;
  errorMessage?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function SelectableCard({document, errorMessage, ...checkbox}: SelectableCardProps) {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const entry = getEntry(document);
  const number = `${t(`invoices.kinds.${entry.kind ?? 'invoice'}`)} ${formatVoucherNumber(entry)}`;

  return (
    <Card>
      <CheckRow
        {...checkbox}
        title={`${entry.supplier_name}: ${formatMoney(entry.total, entry.currency ?? 'ARS')}`}
        subtitle={[number, getCompanyTag(document.company_id)].filter(Boolean).join('\n')}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Card>
  );
}
