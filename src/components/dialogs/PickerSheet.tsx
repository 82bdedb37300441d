import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListQuery} from '../../api/queries';
import {SearchBox} from '../filters/SearchBox';
import {LedgerRow, type LedgerRowProps} from '../lists/LedgerRow';
import {PagedList} from '../lists/PagedList';
import {Sheet} from './Sheet';

export interface Picker<Item> {
  title: string;
  /** A hook that lists the items matching search. */
  useItems(search: string): ListQuery<Item>;
  describeItem(item: Item): Pick<LedgerRowProps, 'title' | 'details' | 'amount'>;
  /** What to do when there is nothing to pick. */
  emptyHint?: string;
}

export function PickerSheet<Item extends {id: string}>({
  title,
  useItems,
  describeItem,
  emptyHint,
  onSelect,
}: Picker<Item> & {onSelect(item: Item): void}): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = useItems(search);

  return (
    <Sheet title={title} isTall>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={query}
        isFiltered={search !== ''}
        empty={{icon: 'format-list-bulleted', title: t('common.nothingToPick'), hint: emptyHint}}
        renderItem={item => <LedgerRow {...describeItem(item)} onPress={() => onSelect(item)} />}
      />
    </Sheet>
  );
}
