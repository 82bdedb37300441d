import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type HrNotice, useHrNoticeQuery} from '../../api/hr';
import {useApiMutation} from '../../api/mutations';
import {
  ActionBar,
  Button,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  useDialogs,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {useRegisterPicker} from '../treasury/pickers';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';
import {HrNoticeCard} from './HrNoticeCard';
import {useAdvanceConfirmation} from './useAdvanceConfirmation';

export function HrNoticeScreen({route}: ScreenProps<'HrNotice'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useHrNoticeQuery(id);
  const canManage = useHasPermission('hr.manage');
  const getRecordLink = useRecordLink();

  return (
    <Screen title={t('hrNotices.notice')} record={{entity: 'hr_notice', id}}>
      <QueryView query={query}>
        {notice => (
          <>
            <ScrollBody>
              <VoidNotice reason={notice.void_reason} />
              <HrNoticeCard notice={notice} />
              <View>
                <DetailRow
                  label={t('employees.file')}
                  value={notice.employee_name}
                  onPress={getRecordLink('employee', notice.employee_id)}
                />
                <DetailRow
                  label={t('employees.documents.document')}
                  value={notice.document_id && notice.text}
                  onPress={getRecordLink('employee_document', notice.document_id)}
                />
                <DetailRow label={t('treasury.register')} value={notice.register_name} />
                <DetailRow
                  label={t('hrNotices.paidOn')}
                  value={notice.paid_on && formatDate(notice.paid_on)}
                />
              </View>
              {canManage && notice.document_id && notice.status === 'active' && (
                <Notice tone="info" message={t('hrNotices.renewalHint')} />
              )}
            </ScrollBody>
            {canManage && notice.status === 'active' && <HrNoticeActions notice={notice} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function HrNoticeActions({notice}: {notice: HrNotice}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const voidNotice = useApiMutation('post', '/hr-notices/{id}/void');
  const resolveNotice = useApiMutation('post', '/hr-notices/{id}/resolve');
  const {id, version, kind, register_name: register} = notice;
  const amount = notice.amount && formatMoney(notice.amount, notice.currency);

  return (
    <ActionBar>
      <VoidButton
        title={t(`hrNotices.kinds.${kind}`)}
        effect={
          register ? t('treasury.movementEffect.in', {amount, register}) : t('hrNotices.voidEffect')
        }
        onVoid={reason => voidNotice({path: {id}, body: {reason, version}})}
      />
      {!register && !notice.document_id && (
        <Button
          variant="outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('HrNoticeForm', {notice})}
        />
      )}
      {kind === 'advance' && !register && amount && (
        <PayAdvanceButton notice={notice} amount={amount} />
      )}
      {kind === 'deadline' && (
        <Button
          variant="success"
          label={t('hrNotices.resolve')}
          onPress={() => resolveNotice({path: {id}, body: {version}})}
        />
      )}
    </ActionBar>
  );
}

function PayAdvanceButton({notice, amount}: {notice: HrNotice; amount: string}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const confirmPayment = useAdvanceConfirmation();
  const payNotice = useApiMutation('post', '/hr-notices/{id}/pay');
  const registerPicker = useRegisterPicker({
    companyId: notice.company_id,
    currency: notice.currency,
  });

  async function payAdvance() {
    const register = await dialogs.pickItem({title: t('hrNotices.payFrom'), ...registerPicker});
    if (
      register &&
      (await confirmPayment({amount, name: notice.employee_name, register: register.name}))
    ) {
      await payNotice({
        path: {id: notice.id},
        body: {register_id: register.id, version: notice.version},
      });
    }
  }

  return <Button variant="success" label={t('hrNotices.pay')} onPress={payAdvance} />;
}
