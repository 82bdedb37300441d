import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {createStore, useStore} from 'zustand';

import {
  ActionBar,
  Button,
  Notice,
  StatusTabs,
  TotalBar,
  useDiscardConfirmation,
} from '../../../components';
import {useRejectedWrite} from '../../../hooks/useSyncQueue';
import {useAppNavigation} from '../../../navigation/types';
import {formatDecimal, formatMoney, toDecimal} from '../../../utils/decimals';
import {describeError} from '../../../utils/i18n';
import {RejectionNotice} from '../../sync/RejectionNotice';
import {CreditLimitWarning, CustomerDebt} from './CustomerDebt';
import {EntryDetails} from './EntryDetails';
import {EntryHeader} from './EntryHeader';
import {Cart, ProductList} from './EntryLines';
import {computeEntryTotal, type EntryStore, listOrderedLines, type OrderEntry} from './orderEntry';
import type {EntryStorage} from './useEntryStorage';
import {useOrderSubmit} from './useOrderSubmit';

interface OrderEditorProps {
  initialEntry: OrderEntry;
  isRestored: boolean;
  storage: EntryStorage;
  /** The queued write that is being corrected. */
  replacesId?: string;
}

const tabViews = {products: ProductList, cart: Cart, details: EntryDetails};

type Tab = keyof typeof tabViews;

export function OrderEditor(props: OrderEditorProps): ReactElement {
  const {initialEntry, replacesId} = props;
  const [store] = useState(() => createStore(() => initialEntry));
  const [tab, setTab] = useState<Tab>(
    listOrderedLines(initialEntry).length > 0 ? 'cart' : 'products',
  );
  const rejectedWrite = useRejectedWrite(replacesId);
  // On a small phone the keyboard leaves room only for the rows being edited.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const TabView = tabViews[tab];

  return (
    <>
      {!isKeyboardVisible && (
        <>
          <RejectionNotice write={rejectedWrite} />
          <EntryHeader store={store} />
          <CustomerDebt store={store} onRepeat={() => setTab('cart')} />
          <EntryTabs store={store} tab={tab} onChange={setTab} />
        </>
      )}
      <TabView store={store} />
      <EntryFooter {...props} store={store} />
    </>
  );
}

function EntryTabs({
  store,
  tab,
  onChange,
}: {
  store: EntryStore;
  tab: Tab;
  onChange(tab: Tab): void;
}) {
  const {t} = useTranslation();
  const lineCount = useStore(store, entry => listOrderedLines(entry).length);
  return (
    <StatusTabs<Tab>
      tabs={[
        {value: 'products', label: t('orders.products')},
        {value: 'cart', label: t('orders.cart'), count: lineCount},
        {value: 'details', label: t('orders.details')},
      ]}
      value={tab}
      onChange={onChange}
    />
  );
}

function EntryFooter({
  store,
  initialEntry,
  isRestored,
  storage,
  replacesId,
}: OrderEditorProps & {store: EntryStore}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const entry = useStore(store);
  const submitOrder = useOrderSubmit(storage, replacesId);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{entry: OrderEntry; message: string}>();
  const total = computeEntryTotal(entry);
  const discount = toDecimal(entry.discountPercent);
  const isEdited = entry !== initialEntry;
  useDiscardConfirmation((isEdited || isRestored) && !isSubmitting, storage.deleteEntry);
  useEffect(
    () => (isSubmitting ? undefined : store.subscribe(storage.saveEntry)),
    [store, storage, isSubmitting],
  );

  async function submitEntry(confirm: boolean) {
    setIsSubmitting(true);
    try {
      await submitOrder(entry, confirm);
    } catch (error) {
      setFailure({entry, message: describeError(error)});
      setIsSubmitting(false);
      // After the editor has closed, the sync queue keeps the rejected order.
      if (navigation.isFocused()) {
        await storage.saveEntry(store.getState());
      }
    }
  }

  return (
    <>
      {isRestored && !isEdited && <Notice tone="info" message={t('orders.restored')} />}
      <CreditLimitWarning entry={entry} total={total} />
      {failure?.entry === entry && <Notice tone="danger" message={failure.message} />}
      <TotalBar
        label={
          discount.gt(0)
            ? t('orders.discountedTotal', {percent: formatDecimal(discount)})
            : t('common.total')
        }
        value={formatMoney(total, entry.list.currency)}
      />
      <ActionBar>
        <Button
          variant="dark"
          label={t('orders.saveDraft')}
          isDisabled={isSubmitting}
          onPress={() => submitEntry(false)}
        />
        <Button
          variant="success"
          label={t('orders.actions.confirm')}
          isDisabled={isSubmitting}
          onPress={() => submitEntry(true)}
        />
      </ActionBar>
    </>
  );
}
