import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {PayStubTotals} from '../../api/payStubs';
import type {Schemas} from '../../api/types';
import {ActionBar, Button, type Option, useDialogs} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {formatMonth} from '../../utils/dates';

/** Each action on a whole period, and the count of the stubs that it covers. */
const coveredCounts = {
  send: 'unsent',
  resend: 'undelivered',
  remind: 'unsigned',
  delete: 'unsent',
} as const;

type BatchAction = keyof typeof coveredCounts;

interface BoardActionsProps {
  batch: Schemas['PayStubBatch'];
  totals: PayStubTotals | undefined;
}

/** The main button is the month's next step: sending what is unsent, or else uploading. */
export function BoardActions({batch, totals}: BoardActionsProps): ReactElement {
  const {t, i18n} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const mutations = {
    send: useApiMutation('post', '/pay-stub-batches/send'),
    resend: useApiMutation('post', '/pay-stub-batches/resend'),
    remind: useApiMutation('post', '/pay-stub-batches/remind'),
    delete: useApiMutation('post', '/pay-stub-batches/delete'),
  };
  const getCount = (action: BatchAction) => totals?.[coveredCounts[action]] ?? 0;
  const openUploadForm = () => navigation.navigate('PayStubUploadForm');

  async function runBatch(action: BatchAction) {
    const count = getCount(action);
    const isConfirmed = await dialogs.confirm({
      title: formatMonth(batch.period, i18n.language),
      message: t(`payStubs.batches.${action}.effect`, {count}),
      confirmLabel: t(`payStubs.actions.${action}`),
      isDestructive: action === 'delete',
    });
    if (isConfirmed) {
      const result = await mutations[action]({body: {...batch, expected_count: count}});
      dialogs.showToast(
        t(`payStubs.batches.${action}.result`, {count: result.stub_count}),
        result.stub_count > 0 ? 'success' : 'warning',
      );
    }
  }

  const options: Option<() => unknown>[] = (['remind', 'resend', 'delete'] as const)
    .filter(action => getCount(action) > 0)
    .map(action => ({
      label: t(`payStubs.batches.${action}.label`, {count: getCount(action)}),
      value: () => runBatch(action),
    }));
  const unsentCount = getCount('send');
  if (unsentCount > 0) {
    options.unshift({label: t('payStubUploads.title'), value: openUploadForm});
  }

  async function chooseAction() {
    const option = await dialogs.chooseOption({title: t('common.moreActions'), options});
    await option?.value();
  }

  return (
    <ActionBar>
      {options.length > 0 && (
        <Button variant="outline" label={t('common.moreActions')} onPress={chooseAction} />
      )}
      {unsentCount > 0 ? (
        <Button
          variant="success"
          icon="send"
          label={t('payStubs.batches.send.label', {count: unsentCount})}
          onPress={() => runBatch('send')}
        />
      ) : (
        <Button
          icon="file-upload-outline"
          label={t('payStubUploads.title')}
          onPress={openUploadForm}
        />
      )}
    </ActionBar>
  );
}
