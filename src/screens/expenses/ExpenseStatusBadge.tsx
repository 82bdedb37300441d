import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Expense} from '../../api/expenses';
import {Badge} from '../../components';
import type {Tone} from '../../constants/theme';

const statusTones: Record<Expense['status'], Tone> = {
  owed: 'warning',
  paid: 'info',
  reimbursed: 'success',
  void: 'neutral',
};

export function ExpenseStatusBadge({status}: Pick<Expense, 'status'>): ReactElement {
  const {t} = useTranslation();
  return <Badge tone={statusTones[status]} label={t(`expenses.statuses.${status}`)} />;
}
