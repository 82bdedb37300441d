import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type CashMovement,
  type Category,
  categorySource,
  type MovementFilters,
  type Register,
  useCashTotalsQuery,
  useCategoryQuery,
  useMovementList,
} from '../../api/treasury';
import type {Currency} from '../../api/types';
import {
  Badge,
  CompanyFilter,
  DetailRow,
  FilterBand,
  FilterRow,
  LedgerRow,
  type Option,
  PagedList,
  PeriodFilter,
  QueuedWriteRows,
  SelectFilter,
  TotalBar,
  useDialogs,
} from '../../components';
import {useReferenceList} from '../../hooks/useReferenceData';
import {useActiveCompanyId, useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {currencies, formatMoney, toDecimal} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';
import {formatMovementAmount, formatMovementTitle} from './movementText';
import {useQueuedMovements} from './useQueuedMovements';

interface MovementLedgerProps {
  /** Without it, the list covers every register that the user may see. */
  register?: Register;
  filters: MovementFilters;
  onFiltersChange(filters: MovementFilters): void;
}

/** Movements with their filters and totals, under those that wait in the sync queue. */
export function MovementLedger(props: MovementLedgerProps): ReactElement {
  const {t} = useTranslation();
  const {register, filters, onFiltersChange} = props;
  const movements = useMovementList(filters);
  const queuedWrites = useQueuedMovements(register?.id);

  return (
    <>
      <FilterBand>
        {!register && <CompanyFilter />}
        <PeriodFilter
          value={filters}
          onChange={({date_from, date_to}) => onFiltersChange({...filters, date_from, date_to})}
        />
        <CategoryFilter {...props} />
        {!register && <CurrencyFilter {...props} />}
      </FilterBand>
      <PagedList
        query={movements}
        isFiltered={Object.values({...filters, register_id: undefined}).some(Boolean)}
        header={<QueuedWriteRows writes={queuedWrites} />}
        empty={{
          icon: 'swap-vertical',
          title: t('treasury.noMovementsTitle'),
          hint: t('treasury.noMovementsHint'),
        }}
        renderItem={movement => <MovementRow movement={movement} showsRegister={!register} />}
      />
      <MovementTotals register={register} filters={filters} />
    </>
  );
}

function MovementRow({movement, showsRegister}: {movement: CashMovement; showsRegister: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const balance = formatMoney(toDecimal(movement.running_balance), movement.currency);

  return (
    <LedgerRow
      title={formatMovementTitle(t, movement)}
      amount={formatMovementAmount(movement)}
      amountColor={movement.direction === 'in' ? 'success' : 'text'}
      amountDetail={showsRegister ? undefined : t('parties.runningBalance', {amount: balance})}
      details={[
        formatDate(movement.business_date),
        showsRegister && movement.register_name,
        movement.note,
      ]}
      badge={
        movement.status === 'void' && <Badge tone="neutral" label={t('treasury.voidedMovement')} />
      }
      onPress={() => navigation.push('Movement', {id: movement.id})}
    />
  );
}

function CurrencyFilter({filters, onFiltersChange}: MovementLedgerProps) {
  const {t} = useTranslation();

  return (
    <SelectFilter<Currency | undefined>
      icon="currency-usd"
      label={t('common.currency')}
      options={[
        {value: undefined, label: t('treasury.bothCurrencies')},
        ...currencies.map(value => ({value, label: t(`common.currencies.${value}`)})),
      ]}
      value={filters.currency}
      onChange={currency => onFiltersChange({...filters, currency})}
    />
  );
}

type CategorySelection = Pick<MovementFilters, 'direction' | 'category_id' | 'categorized'>;

function CategoryFilter({register, filters, onFiltersChange}: MovementLedgerProps) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getCompanyTag = useCompanyTag();
  const activeCompanyId = useActiveCompanyId();
  const categoryName = useCategoryQuery(filters.category_id).data?.name;
  const useItems = (search: string) =>
    useReferenceList(categorySource, {search, companyId: register?.company_id ?? activeCompanyId});

  async function pickCategory(): Promise<CategorySelection | undefined> {
    const category = await dialogs.pickItem<Category>({
      title: t('treasury.category'),
      useItems,
      describeItem: ({name, kind, company_id}) => ({
        title: name,
        details: [t(`treasury.directions.${kind}`), !register && getCompanyTag(company_id)],
      }),
    });
    return category && {category_id: category.id};
  }

  async function chooseSelection() {
    const options: Option<CategorySelection | null>[] = [
      {label: t('treasury.allCategories'), value: {}},
      {label: t('treasury.flows.in'), value: {direction: 'in'}},
      {label: t('treasury.flows.out'), value: {direction: 'out'}},
      ...(register ? [] : [{label: t('treasury.withoutTransfers'), value: {categorized: true}}]),
      {label: t('treasury.chooseCategory'), value: null},
    ];
    const option = await dialogs.chooseOption({title: t('treasury.category'), options});
    const selection = option && (option.value ?? (await pickCategory()));
    if (selection) {
      const {direction, category_id, categorized} = selection;
      onFiltersChange({...filters, direction, category_id, categorized});
    }
  }

  const labels = filters.category_id
    ? [categoryName ?? t('treasury.category')]
    : [
        filters.direction && t(`treasury.flows.${filters.direction}`),
        filters.categorized && t('treasury.withoutTransfers'),
      ];
  return (
    <FilterRow
      icon="tag-outline"
      label={t('treasury.category')}
      value={labels.filter(Boolean).join(' · ') || t('treasury.allCategories')}
      onPress={chooseSelection}
    />
  );
}

function MovementTotals({register, filters}: Omit<MovementLedgerProps, 'onFiltersChange'>) {
  const {t} = useTranslation();
  const totals = useCashTotalsQuery(filters).data;
  const formatTotal = (balances: Record<Currency, string>) =>
    register
      ? formatMoney(balances[register.currency], register.currency)
      : formatBalances(balances).join('\n');

  const rows = totals && (
    <>
      <DetailRow label={t('treasury.flows.in')} value={formatTotal(totals.in)} />
      <DetailRow label={t('treasury.flows.out')} value={formatTotal(totals.out)} />
    </>
  );
  if (register) {
    return (
      <TotalBar
        label={t('treasury.currentBalance')}
        value={formatMoney(toDecimal(register.balance), register.currency)}>
        {rows}
      </TotalBar>
    );
  }
  if (!totals) {
    return null;
  }
  if (filters.direction) {
    return (
      <TotalBar
        label={t(`treasury.flows.${filters.direction}`)}
        value={formatTotal(totals[filters.direction])}
      />
    );
  }
  const computeNet = (currency: Currency) =>
    toDecimal(totals.in[currency]).minus(totals.out[currency]).toFixed();
  return (
    <TotalBar
      label={t('treasury.netTotal')}
      value={formatTotal({ARS: computeNet('ARS'), USD: computeNet('USD')})}>
      {rows}
    </TotalBar>
  );
}
