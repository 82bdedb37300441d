import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isRejection} from '../../api/errors';
import {useDownloadShare} from '../../api/files';
import {
  isRegisterVisible,
  type MovementFilters,
  type Register,
  registerSource,
  useRegisterOptions,
  useRegisterQuery,
} from '../../api/treasury';
import {
  ActionBar,
  Button,
  EmptyState,
  IconButton,
  Notice,
  type Option,
  QueryView,
  Screen,
  useDialogs,
} from '../../components';
import {useReferenceItems} from '../../hooks/useReferenceData';
import {useHasPermission, useUser} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {useListExport} from '../spreadsheets/ExportButton';
import {MovementLedger} from './MovementLedger';

export function RegisterScreen({route}: ScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [filters, setFilters] = useState<MovementFilters>({register_id: id});
  const hasViewPermission = useHasPermission('cash.view', 'cash.view_all');
  const query = useRegisterQuery(id);
  const offlineCopy = useReferenceItems(registerSource, [id]).data?.[0];
  const register = query.data ?? offlineCopy;

  if (!register || isRejection(query.error)) {
    return (
      <Screen title={t('treasury.register')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const canViewLedger = hasViewPermission && isRegisterVisible(register);
  return (
    <Screen
      title={register.name}
      record={{entity: 'register', id}}
      actions={
        <RegisterMenu register={register} reportFilters={canViewLedger ? filters : undefined} />
      }>
      <CashHandoverNotice register={register} />
      {canViewLedger ? (
        <MovementLedger register={register} filters={filters} onFiltersChange={setFilters} />
      ) : (
        <EmptyState icon="eye-off-outline" title={t('treasury.movementsHidden')} />
      )}
      {isRegisterVisible(register) && !register.archived && <RegisterActions register={register} />}
    </Screen>
  );
}

function RegisterActions({register}: {register: Register}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = useHasPermission('cash.create');
  const canTransfer = useHasPermission('cash.transfer');

  return (
    <ActionBar>
      {canTransfer && (
        <Button
          variant="outline"
          label={t('treasury.transferAction')}
          onPress={() => navigation.navigate('TransferForm', {source: register})}
        />
      )}
      {canCreate && (
        <Button
          variant="dark"
          label={t('treasury.directions.out')}
          accessibilityLabel={t('treasury.postMovement.out')}
          onPress={() => navigation.navigate('MovementForm', {register, direction: 'out'})}
        />
      )}
      {canCreate && (
        <Button
          variant="success"
          label={t('treasury.directions.in')}
          accessibilityLabel={t('treasury.postMovement.in')}
          onPress={() => navigation.navigate('MovementForm', {register, direction: 'in'})}
        />
      )}
    </ActionBar>
  );
}

/** Offers to take in the cash that someone else, such as a driver, holds. */
function CashHandoverNotice({register}: {register: Register}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const canTransfer = useHasPermission('cash.transfer');
  const {data: candidates = []} = useRegisterOptions('', {
    companyId: register.company_id,
    currency: register.currency,
    isEligible: ({kind}) => kind === 'cash',
  });
  const balance = toDecimal(register.balance);
  const isHeldByColleague =
    register.kind === 'cash' && register.user_id && register.user_id !== user.id;

  if (!canTransfer || !isHeldByColleague || register.archived || balance.lte(0)) {
    return null;
  }
  const destination =
    candidates.find(({user_id}) => user_id === user.id) ?? candidates.find(({user_id}) => !user_id);
  return (
    <Notice
      tone="warning"
      icon="hand-coin-outline"
      message={t('treasury.cashHeld', {
        name: register.user_name,
        amount: formatMoney(balance, register.currency),
      })}
      action={{
        label: t('treasury.takeInCash'),
        onPress: () =>
          navigation.navigate('TransferForm', {
            source: register,
            destination,
            amount: register.balance,
          }),
      }}
    />
  );
}

function RegisterMenu({
  register,
  reportFilters,
}: {
  register: Register;
  reportFilters?: MovementFilters;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('cash.manage');
  const shareReport = useDownloadShare('/registers/{id}/pdf');
  const exportMovements = useListExport({
    route: '/reports/cash-movements/xlsx',
    request: {query: reportFilters},
    name: t('treasury.movements'),
  });

  const options: Option<() => unknown>[] = [];
  if (reportFilters) {
    const {date_from, date_to, category_id, direction} = reportFilters;
    const request = {path: {id: register.id}, query: {date_from, date_to, category_id, direction}};
    options.push({
      icon: 'share-variant',
      label: t('treasury.shareReport'),
      value: () => shareReport(request, t('treasury.reportFileName')),
    });
    options.push({
      icon: 'file-table-outline',
      label: t('spreadsheets.exportToExcel'),
      value: exportMovements,
    });
  }
  if (canManage && isRegisterVisible(register) && !register.archived) {
    options.push({
      icon: 'calculator-variant-outline',
      label: t('treasury.cashCount'),
      value: () => navigation.navigate('CashCount', {register}),
    });
  }
  if (canManage) {
    options.push({
      icon: 'pencil-outline',
      label: t('treasury.editRegister'),
      value: () => navigation.navigate('RegisterForm', {register}),
    });
  }

  async function openMenu() {
    const option = await dialogs.chooseOption({title: register.name, options});
    await option?.value();
  }

  return (
    options.length > 0 && (
      <IconButton icon="dots-vertical" label={t('common.moreActions')} onPress={openMenu} />
    )
  );
}
