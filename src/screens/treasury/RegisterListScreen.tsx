import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Register, registerKinds, useRegisterList} from '../../api/treasury';
import {
  ActionBar,
  ArchivedFilter,
  Badge,
  Button,
  CompanyFilter,
  DetailRow,
  FilterBand,
  IconButton,
  LedgerRow,
  type Option,
  PagedList,
  Screen,
  SearchBox,
  TotalBar,
  useDialogs,
} from '../../components';
import {
  hasPermission,
  useCompanyTag,
  useHasPermission,
  useMembership,
} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney, sumDecimals} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';
import {useQueuedMovements} from './useQueuedMovements';

export function RegisterListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('cash.manage');
  const canCreate = useHasPermission('cash.create');
  const canTransfer = useHasPermission('cash.transfer');
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const registers = useRegisterList(search, archived);

  return (
    <Screen title={t('treasury.title')} actions={<TreasuryMenu />}>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={registers}
        isFiltered={search !== '' || archived}
        empty={{
          icon: 'cash-register',
          title: t('treasury.emptyTitle'),
          hint: t(canManage ? 'treasury.emptyHint' : 'treasury.noRegisterToPick'),
          action: canManage && {
            label: t('treasury.createRegister'),
            onPress: () => navigation.navigate('RegisterForm'),
          },
        }}
        renderItem={register => <RegisterRow register={register} />}
      />
      {registers.data?.some(({balance}) => balance) && !registers.hasNextPage && (
        <RegisterTotals registers={registers.data} />
      )}
      <ActionBar>
        {canTransfer && (
          <Button
            variant="outline"
            label={t('treasury.transferAction')}
            onPress={() => navigation.navigate('TransferForm')}
          />
        )}
        {canCreate && (
          <Button
            label={t('treasury.createMovement')}
            onPress={() => navigation.navigate('MovementForm', {})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function RegisterRow({register}: {register: Register}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const hasPendingWrites = useQueuedMovements(register.id).some(write => !write.rejection);
  const methods = register.default_methods.map(method => t(`common.paymentMethods.${method}`));

  return (
    <LedgerRow
      title={register.name}
      amount={register.balance && formatMoney(register.balance, register.currency)}
      amountColor={register.balance?.startsWith('-') ? 'danger' : 'text'}
      details={[
        t(`treasury.kinds.${register.kind}`),
        register.user_name,
        methods.length > 0 && t('treasury.defaultMethodsValue', {methods: methods.join(', ')}),
        register.archived && t('treasury.archived'),
        getCompanyTag(register.company_id),
      ]}
      badge={hasPendingWrites && <Badge tone="warning" label={t('sync.pending')} />}
      onPress={() => navigation.navigate('Register', {id: register.id})}
    />
  );
}

/** The total balance, which expands into one per kind so that bank money and checks are not read as cash. */
function RegisterTotals({registers}: {registers: Register[]}) {
  const {t} = useTranslation();

  return (
    <TotalBar label={t('common.total')} value={formatTotalBalance(registers)}>
      {registerKinds.map(kind => (
        <DetailRow
          key={kind}
          label={t(`treasury.kinds.${kind}`)}
          value={formatTotalBalance(registers.filter(register => register.kind === kind))}
        />
      ))}
    </TotalBar>
  );
}

type MenuScreen = 'RegisterForm' | 'MovementList' | 'TransferList' | 'CategoryList';

function TreasuryMenu() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const membership = useMembership();

  const options: Option<MenuScreen>[] = [];
  if (hasPermission(membership, 'cash.manage')) {
    options.push({value: 'RegisterForm', icon: 'plus', label: t('treasury.createRegister')});
  }
  if (hasPermission(membership, 'cash.view', 'cash.view_all')) {
    options.push({
      value: 'MovementList',
      icon: 'format-list-bulleted',
      label: t('treasury.allMovements'),
    });
  }
  if (hasPermission(membership, 'cash.view', 'cash.view_all', 'cash.transfer')) {
    options.push({value: 'TransferList', icon: 'swap-horizontal', label: t('treasury.transfers')});
  }
  options.push({value: 'CategoryList', icon: 'tag-outline', label: t('treasury.categories')});

  async function openMenu() {
    const option = await dialogs.chooseOption({title: t('treasury.title'), options});
    if (option) {
      navigation.navigate(option.value);
    }
  }

  return <IconButton icon="dots-vertical" label={t('common.moreActions')} onPress={openMenu} />;
}

function formatTotalBalance(registers: Register[]): string {
  const sumBalances = (currency: Register['currency']) =>
    sumDecimals(
      registers.filter(register => register.currency === currency).map(({balance}) => balance),
    ).toFixed();
  return formatBalances({ARS: sumBalances('ARS'), USD: sumBalances('USD')}).join('\n');
}
