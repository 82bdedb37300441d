import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type Transfer, useTransferQuery} from '../../api/treasury';
import {ActionBar, DetailRow, QueryView, Screen, ScrollBody, SectionTitle} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {computeQuote} from './transferAmounts';
import {VoidButton, VoidNotice} from './VoidControls';

export function TransferScreen({route}: ScreenProps<'Transfer'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useTransferQuery(id);
  const canVoid = useHasPermission('cash.void');
  const voidTransfer = useApiMutation('post', '/transfers/{id}/void');
  const title = query.data
    ? t('treasury.transferNumber', {number: query.data.number})
    : t('treasury.transfer');

  return (
    <Screen title={title} record={{entity: 'transfer', id}}>
      <QueryView query={query}>
        {transfer => (
          <>
            <TransferDetails transfer={transfer} />
            <ActionBar>
              {canVoid && transfer.status === 'posted' && (
                <VoidButton
                  title={title}
                  effect={t('treasury.transferEffect', {
                    source: transfer.to_register_name,
                    destination: transfer.from_register_name,
                    amountFrom: formatMoney(transfer.amount_to, transfer.to_currency),
                    amountTo: formatMoney(transfer.amount_from, transfer.from_currency),
                  })}
                  onVoid={reason => voidTransfer({path: {id}, body: {reason}})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function TransferDetails({transfer}: {transfer: Transfer}) {
  const {t} = useTranslation();
  const getCompanyName = useCompanyName();
  const getRecordLink = useRecordLink();
  const canViewAll = useHasPermission('cash.view_all');
  const getRegisterLink = (id: string) => (canViewAll ? getRecordLink('register', id) : undefined);
  const quote =
    transfer.from_currency !== transfer.to_currency &&
    computeQuote({
      sourceCurrency: transfer.from_currency,
      amountFrom: '1',
      amountTo: transfer.rate,
    });

  return (
    <ScrollBody>
      <VoidNotice reason={transfer.void_reason} />
      <View>
        <SectionTitle icon="tray-arrow-up" title={t('treasury.sourceRegister')} />
        <DetailRow
          label={t('treasury.register')}
          value={transfer.from_register_name}
          onPress={getRegisterLink(transfer.from_register)}
        />
        <DetailRow label={t('common.company')} value={getCompanyName(transfer.company_id)} />
        <DetailRow
          isTotal
          label={t('common.amount')}
          value={formatMoney(transfer.amount_from, transfer.from_currency)}
        />
      </View>
      <View>
        <SectionTitle icon="tray-arrow-down" title={t('treasury.destinationRegister')} />
        <DetailRow
          label={t('treasury.register')}
          value={transfer.to_register_name}
          onPress={getRegisterLink(transfer.to_register)}
        />
        <DetailRow label={t('common.company')} value={getCompanyName(transfer.to_company_id)} />
        <DetailRow
          isTotal
          label={t('treasury.amountReceived')}
          value={formatMoney(transfer.amount_to, transfer.to_currency)}
        />
      </View>
      <View>
        <DetailRow label={t('treasury.quote')} value={quote && formatMoney(quote, 'ARS')} />
        <DetailRow label={t('common.date')} value={formatDate(transfer.date)} />
        <DetailRow label={t('common.note')} value={transfer.note} />
      </View>
    </ScrollBody>
  );
}
