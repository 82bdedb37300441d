import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {MovementLedger} from './MovementLedger';

export function MovementListScreen({route}: ScreenProps<'MovementList'>): ReactElement {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(route.params ?? {});

  return (
    <Screen title={t('treasury.movements')}>
      <MovementLedger filters={filters} onFiltersChange={setFilters} />
    </Screen>
  );
}
