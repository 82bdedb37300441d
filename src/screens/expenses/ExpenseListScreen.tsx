import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Expense, useExpenseList, useExpenseTotalsQuery} from '../../api/expenses';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  Button,
  CompanyFilter,
  FilterBand,
  FilterRow,
  LedgerRow,
  PagedList,
  type Period,
  PeriodFilter,
  QueuedWriteRows,
  Screen,
  SearchBox,
  StatusTabs,
  TotalBar,
  useDialogs,
} from '../../components';
import {useActiveCompanyId, useCompanyTag, useHasPermission, useUser} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';
import {ExportButton} from '../spreadsheets/ExportButton';
import {buildMemberPicker} from '../treasury/pickers';
import {ExpenseStatusBadge} from './ExpenseStatusBadge';

const statuses: Expense['status'][] = ['owed', 'reimbursed', 'paid', 'void'];

type Person = Schemas['Member'];

export function ExpenseListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('expenses.create');
  const canViewAll = useHasPermission('expenses.view_all');
  const [status, setStatus] = useState<Expense['status']>();
  const [person, setPerson] = useState<Person>();
  const [period, setPeriod] = useState<Period>({});
  const [search, setSearch] = useState('');
  const filters = {status, search, user_id: person?.id, ...period};
  const query = {company_id: useActiveCompanyId(), ...filters};
  const expenses = useExpenseList(query);
  const totals = useExpenseTotalsQuery({userId: person?.id}).data;
  const queuedWrites = useQueuedWrites('expense');

  return (
    <Screen
      title={t('expenses.title')}
      actions={
        <ExportButton route="/reports/expenses/xlsx" request={{query}} name={t('expenses.title')} />
      }>
      <FilterBand>
        <CompanyFilter />
        {canViewAll && <PersonFilter person={person} onChange={setPerson} />}
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <StatusTabs<Expense['status'] | undefined>
        tabs={[undefined, ...statuses].map(value => ({
          value,
          label: t(`expenses.tabs.${value ?? 'all'}`),
          count: value === 'owed' ? totals?.owed_count : undefined,
        }))}
        value={status}
        onChange={setStatus}
      />
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={expenses}
        isFiltered={Object.values(filters).some(Boolean)}
        header={<QueuedWriteRows writes={queuedWrites} />}
        empty={{
          icon: 'receipt-text-outline',
          title: t('expenses.emptyTitle'),
          hint: t('expenses.emptyHint'),
        }}
        renderItem={expense => <ExpenseRow expense={expense} showsUser={canViewAll} />}
      />
      {totals && (
        <TotalBar label={t('expenses.totalOwed')} value={formatBalances(totals.owed).join('\n')} />
      )}
      <ActionBar>
        {canCreate && (
          <Button
            icon="plus"
            label={t('expenses.create')}
            onPress={() => navigation.navigate('ExpenseForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function ExpenseRow({expense, showsUser}: {expense: Expense; showsUser: boolean}) {
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();

  return (
    <LedgerRow
      title={expense.note || expense.category_name}
      amount={formatMoney(expense.amount, expense.currency)}
      details={[
        formatDate(expense.date),
        showsUser && expense.user_name,
        expense.note && expense.category_name,
        getCompanyTag(expense.company_id),
      ]}
      badge={<ExpenseStatusBadge status={expense.status} />}
      onPress={() => navigation.navigate('Expense', {id: expense.id})}
    />
  );
}

function PersonFilter({person, onChange}: {person?: Person; onChange(person?: Person): void}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const user = useUser();
  const companyId = useActiveCompanyId();
  const title = t('expenses.person');

  async function choosePerson() {
    const option = await dialogs.chooseOption<Person | 'other' | undefined>({
      title,
      options: [
        {value: undefined, label: t('expenses.everyone')},
        {value: {id: user.id, full_name: t('expenses.mine')}, label: t('expenses.mine')},
        {value: 'other', label: t('expenses.choosePerson')},
      ],
    });
    if (option?.value === 'other') {
      onChange((await dialogs.pickItem({title, ...buildMemberPicker(companyId)})) ?? person);
    } else if (option) {
      onChange(option.value);
    }
  }

  return (
    <FilterRow
      icon="account-outline"
      label={title}
      value={person?.full_name ?? t('expenses.everyone')}
      onPress={choosePerson}
    />
  );
}
