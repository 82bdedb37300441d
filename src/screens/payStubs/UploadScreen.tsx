import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type PayStubUpload, usePayStubUploadQuery} from '../../api/payStubs';
import {
  ActionBar,
  Button,
  EmptyState,
  LedgerRow,
  QueryView,
  Screen,
  useDialogs,
} from '../../components';
import {useCompanyName, useUser} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useActiveSession, useRuntime} from '../../store/contexts';
import {translateErrorCode} from '../../utils/i18n';
import {PayrollPageList} from './PayrollPageList';
import {SplitProgress} from './SplitProgress';
import {usePeriodTitle} from './usePeriodTitle';

export function UploadScreen({route}: ScreenProps<'PayStubUpload'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = usePayStubUploadQuery(id);
  const getCompanyName = useCompanyName();
  const getPeriodTitle = usePeriodTitle();

  return (
    <Screen title={t('payStubUploads.reviewTitle')} record={{entity: 'pay_stub_upload', id}}>
      <QueryView query={query}>
        {upload => (
          <>
            <LedgerRow
              title={getPeriodTitle(upload)}
              details={[getCompanyName(upload.company_id)]}
            />
            <UploadBody upload={upload} />
            {upload.status !== 'confirmed' && <UploadActions upload={upload} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function UploadBody({upload}: {upload: PayStubUpload}) {
  const {t} = useTranslation();

  if (upload.status === 'processing') {
    return <SplitProgress upload={upload} />;
  }
  if (upload.failure_code) {
    const hint = [upload.failed_file_name, translateErrorCode(upload.failure_code)]
      .filter(Boolean)
      .join(': ');
    return <EmptyState icon="file-alert-outline" title={t('payStubUploads.failed')} hint={hint} />;
  }
  return <PayrollPageList upload={upload} />;
}

function UploadActions({upload}: {upload: PayStubUpload}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const {session} = useRuntime();
  const {membership, companyId} = useActiveSession();
  const isOwn = upload.created_by === useUser().id;
  const confirmUpload = useApiMutation('post', '/pay-stub-uploads/{id}/confirm');
  const deleteUpload = useApiMutation('delete', '/pay-stub-uploads/{id}');
  const {id, version, period} = upload;

  async function confirmMatches() {
    await confirmUpload({path: {id}, body: {version}});
    navigation.popTo('PayStubBoard', {period});
    // The board follows the active company, and would otherwise hide the new stubs.
    if (companyId && companyId !== upload.company_id) {
      await session.switchTo(membership.org_id, upload.company_id);
    }
  }

  async function discardUpload() {
    const isConfirmed = await dialogs.confirm({
      title: t('payStubUploads.discardTitle'),
      message: t('payStubUploads.discardEffect'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteUpload({path: {id}});
      navigation.goBack();
    }
  }

  return (
    <ActionBar>
      {isOwn && (
        <Button variant="dangerOutline" label={t('common.discard')} onPress={discardUpload} />
      )}
      {upload.status === 'to_review' && (
        <Button
          variant="success"
          label={t('payStubUploads.confirm', {count: upload.stub_count})}
          isDisabled={upload.unassigned_page_count > 0 || upload.stub_count === 0}
          onPress={confirmMatches}
        />
      )}
    </ActionBar>
  );
}
