import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListQuery} from '../../api/queries';
import type {Schemas} from '../../api/types';
import {
  ActionBar,
  ArchivedFilter,
  Button,
  CompanyFilter,
  type EmptyStateProps,
  FilterBand,
  LedgerRow,
  PagedList,
  SearchBox,
} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {formatTaxId} from '../../utils/fiscal';
import {formatBalances} from './balances';

interface PartyListProps {
  useParties(filters: {search: string; archived: boolean}): ListQuery<Schemas['Party']>;
  /** Its action is also the button at the foot. */
  empty: EmptyStateProps;
  onOpen(id: string): void;
}

/** The body of the supplier and customer lists. */
export function PartyList({useParties, empty, onOpen}: PartyListProps): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const parties = useParties({search, archived});

  return (
    <>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox placeholder={t('parties.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={parties}
        isFiltered={search !== '' || archived}
        empty={{...empty, action: false}}
        renderItem={party => {
          const [amount, amountDetail] = formatBalances(party.balances);
          return (
            <LedgerRow
              title={party.name}
              amount={amount}
              amountDetail={amountDetail}
              details={[
                party.tax_id ? formatTaxId(party.tax_id) : party.address,
                getCompanyTag(party.company_id),
              ]}
              onPress={() => onOpen(party.id)}
            />
          );
        }}
      />
      <ActionBar>{empty.action && <Button icon="plus" {...empty.action} />}</ActionBar>
    </>
  );
}
