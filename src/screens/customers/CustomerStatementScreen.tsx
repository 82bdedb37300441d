import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCustomerQuery, useCustomerStatement} from '../../api/customers';
import {Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {Statement, type StatementFilters} from '../parties/Statement';
import {StatementActions} from '../parties/StatementActions';

export function CustomerStatementScreen({route}: ScreenProps<'CustomerStatement'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [filters, setFilters] = useState<StatementFilters>({});
  const customer = useCustomerQuery(id).data;
  const entries = useCustomerStatement(id, filters);

  return (
    <Screen
      title={t('parties.statement')}
      actions={<StatementActions kind="customer" id={id} filters={filters} />}>
      <Statement
        party={customer}
        entries={entries}
        filters={filters}
        onFiltersChange={setFilters}
      />
    </Screen>
  );
}
