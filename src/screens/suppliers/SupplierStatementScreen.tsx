import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSupplierQuery, useSupplierStatement} from '../../api/suppliers';
import {Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {Statement, type StatementFilters} from '../parties/Statement';
import {StatementActions} from '../parties/StatementActions';

export function SupplierStatementScreen({route}: ScreenProps<'SupplierStatement'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [filters, setFilters] = useState<StatementFilters>({});
  const supplier = useSupplierQuery(id).data;
  const entries = useSupplierStatement(id, filters);

  return (
    <Screen
      title={t('parties.statement')}
      actions={<StatementActions kind="supplier" id={id} filters={filters} />}>
      <Statement
        party={supplier}
        entries={entries}
        filters={filters}
        onFiltersChange={setFilters}
      />
    </Screen>
  );
}
