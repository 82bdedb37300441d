import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Expense, useExpenseQuery} from '../../api/expenses';
import {useApiMutation} from '../../api/mutations';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  DetailRow,
  QueryView,
  Screen,
  ScrollBody,
  useDialogs,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {useRegisterPicker} from '../treasury/pickers';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';
import {ExpenseStatusBadge} from './ExpenseStatusBadge';

export function ExpenseScreen({route}: ScreenProps<'Expense'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useExpenseQuery(id);
  const title = query.data
    ? t('expenses.expenseNumber', {number: query.data.number})
    : t('expenses.expense');

  return (
    <Screen title={title} record={{entity: 'expense', id}}>
      <QueryView query={query}>
        {expense => (
          <>
            <ExpenseDetails expense={expense} />
            <ExpenseActions expense={expense} title={title} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ExpenseDetails({expense}: {expense: Expense}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyName = useCompanyName();
  const fileKey = expense.photo_key;

  return (
    <ScrollBody>
      <VoidNotice reason={expense.void_reason} />
      <Card>
        <AppText variant="title">{expense.category_name}</AppText>
        <AppText variant="headline" color="primary">
          {formatMoney(expense.amount, expense.currency)}
        </AppText>
        <ExpenseStatusBadge status={expense.status} />
      </Card>
      <View>
        <DetailRow label={t('expenses.person')} value={expense.user_name} />
        <DetailRow label={t('common.date')} value={formatDate(expense.date)} />
        <DetailRow
          label={t('expenses.method')}
          value={t(`common.paymentMethods.${expense.method}`)}
        />
        <DetailRow label={t('treasury.register')} value={expense.register_name} />
        <DetailRow
          label={t('expenses.reimbursedOn')}
          value={expense.reimbursed_on && formatDate(expense.reimbursed_on)}
        />
        <DetailRow label={t('common.company')} value={getCompanyName(expense.company_id)} />
        <DetailRow label={t('common.note')} value={expense.note} />
      </View>
      {fileKey && (
        <Button
          variant="outline"
          icon="paperclip"
          label={t('expenses.viewReceipt')}
          onPress={() => navigation.navigate('FileViewer', {fileKey, title: t('expenses.receipt')})}
        />
      )}
    </ScrollBody>
  );
}

function ExpenseActions({expense, title}: {expense: Expense; title: string}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const canVoid = useHasPermission('expenses.void');
  const canReimburse = useHasPermission('expenses.reimburse');
  const voidExpense = useApiMutation('post', '/expenses/{id}/void');
  const reimburseExpense = useApiMutation('post', '/expenses/{id}/reimburse');
  const registerPicker = useRegisterPicker({
    companyId: expense.company_id,
    currency: expense.currency,
  });
  const {id, version, status, user_name: name, register_name: registerName} = expense;
  const amount = formatMoney(expense.amount, expense.currency);

  async function confirmReimbursement() {
    const register = await dialogs.pickItem({
      title: t('expenses.reimburseFrom'),
      ...registerPicker,
    });
    if (!register) {
      return;
    }
    const isConfirmed = await dialogs.confirm({
      title,
      message: t('expenses.reimbursementEffect', {amount, name, register: register.name}),
      confirmLabel: t('expenses.reimburse'),
    });
    if (isConfirmed) {
      await reimburseExpense({path: {id}, body: {register_id: register.id, version}});
    }
  }

  return (
    <ActionBar>
      {canVoid && status !== 'void' && (
        <VoidButton
          title={title}
          effect={
            registerName
              ? t('treasury.movementEffect.in', {amount, register: registerName})
              : t('expenses.voidEffect', {amount, name})
          }
          onVoid={reason => voidExpense({path: {id}, body: {reason, version}})}
        />
      )}
      {canReimburse && status === 'owed' && (
        <Button variant="success" label={t('expenses.reimburse')} onPress={confirmReimbursement} />
      )}
    </ActionBar>
  );
}
