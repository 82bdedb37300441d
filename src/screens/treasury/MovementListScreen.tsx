import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMovementScope} from '../../api/treasury';
import {Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {ExportButton} from '../spreadsheets/ExportButton';
import {MovementLedger} from './MovementLedger';

export function MovementListScreen({route}: ScreenProps<'MovementList'>): ReactElement {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(route.params ?? {});
  const query = useMovementScope(filters);
  const title = t('treasury.movements');

  return (
    <Screen
      title={title}
      actions={
        <ExportButton route="/reports/cash-movements/xlsx" request={{query}} name={title} />
      }>
      <MovementLedger filters={filters} onFiltersChange={setFilters} />
    </Screen>
  );
}
