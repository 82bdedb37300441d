import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasErrorCode} from '../../api/errors';
import {useFileUpload} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import {useReconciliationList} from '../../api/taxes';
import {
  ActionBar,
  Button,
  FilterBand,
  FilterRow,
  LedgerRow,
  Notice,
  PagedList,
  Screen,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../store/contexts';
import {formatDateTime} from '../../utils/dates';
import {describeError, translateErrorCode} from '../../utils/i18n';
import {formatDateRange} from './ReconciliationScreen';

export function ReconciliationListScreen({
  navigation,
  route,
}: ScreenProps<'ReconciliationList'>): ReactElement {
  const {t} = useTranslation();
  const {companyId} = route.params;
  const {filePicker} = useServices();
  const companyName = useCompanyName()(companyId);
  const canImport = useHasPermission('taxes.manage');
  const reconciliations = useReconciliationList(companyId);
  const uploadFile = useFileUpload();
  const createReconciliation = useApiMutation('post', '/reconciliations');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function importFile() {
    const [file] = await filePicker.pickDocuments({kind: 'spreadsheet', allowsMultiple: false});
    if (!file) {
      return;
    }
    try {
      setErrorMessage(undefined);
      const body = {company_id: companyId, file_key: await uploadFile(file)};
      navigation.navigate('Reconciliation', {id: (await createReconciliation({body})).id});
    } catch (error) {
      setErrorMessage(describeImportError(error));
    }
  }

  return (
    <Screen title={t('reconciliation.title')}>
      {companyName !== undefined && (
        <FilterBand>
          <FilterRow icon="domain" label={t('common.company')} value={companyName} />
        </FilterBand>
      )}
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <PagedList
        query={reconciliations}
        empty={{
          icon: 'compare-horizontal',
          title: t('reconciliation.emptyTitle'),
          hint: t('reconciliation.emptyHint'),
        }}
        renderItem={item => (
          <LedgerRow
            title={formatDateRange(item)}
            details={[
              t('reconciliation.voucherCount', {count: item.voucher_count}),
              formatDateTime(item.created_at),
              item.file_name,
            ]}
            onPress={() => navigation.navigate('Reconciliation', {id: item.id})}
          />
        )}
      />
      <ActionBar>
        {canImport && (
          <Button
            icon="file-upload-outline"
            label={t('reconciliation.import')}
            onPress={importFile}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function describeImportError(error: unknown): string {
  if (hasErrorCode(error, 'unusable_cell')) {
    return `${describeError(error)} ${translateErrorCode(error.details?.problem ?? 'invalid')}`;
  }
  const isOtherFile = ['header_not_found', 'file_type_unsupported'].some(code =>
    hasErrorCode(error, code),
  );
  return isOtherFile ? translateErrorCode('not_received_vouchers') : describeError(error);
}
