import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type CashMovement, useMovementQuery} from '../../api/treasury';
import type {Entity} from '../../api/types';
import {
  ActionBar,
  AppText,
  Card,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatMovementAmount, formatMovementSource, formatMovementTitle} from './movementText';
import {VoidButton, VoidNotice} from './VoidControls';

export function MovementScreen({route}: ScreenProps<'Movement'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;

  return (
    <Screen title={t('treasury.movement')} record={{entity: 'cash_movement', id}}>
      <QueryView query={useMovementQuery(id)}>
        {movement => <MovementDetails movement={movement} />}
      </QueryView>
    </Screen>
  );
}

function MovementDetails({movement}: {movement: CashMovement}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const getCompanyName = useCompanyName();
  const voidMovement = useApiMutation('post', '/cash-movements/{id}/void');
  const canVoid =
    useHasPermission('cash.void') && movement.status === 'posted' && !movement.reverses_id;
  const isVoidedFromSource = Boolean(movement.source_id && !movement.transfer_id);
  const title = formatMovementTitle(t, movement);
  const effect = t(`treasury.movementEffect.${movement.direction === 'in' ? 'out' : 'in'}`, {
    amount: formatMoney(movement.amount, movement.currency),
    register: movement.register_name,
  });

  return (
    <>
      <ScrollBody>
        <VoidNotice reason={movement.void_reason} />
        <Card>
          <AppText variant="title">{title}</AppText>
          <AppText variant="headline" color={movement.direction === 'in' ? 'success' : 'primary'}>
            {formatMovementAmount(movement)}
          </AppText>
        </Card>
        <View>
          <DetailRow
            label={t('treasury.register')}
            value={movement.register_name}
            onPress={getRecordLink('register', movement.register_id)}
          />
          <DetailRow
            label={t('treasury.source')}
            value={formatMovementSource(t, movement)}
            onPress={getRecordLink(getSourceEntity(movement), movement.source_id)}
          />
          <DetailRow label={t('treasury.category')} value={movement.category_name} />
          <DetailRow label={t('common.date')} value={formatDateTime(movement.date)} />
          <DetailRow label={t('treasury.enteredBy')} value={movement.user_name} />
          <DetailRow label={t('common.company')} value={getCompanyName(movement.company_id)} />
          <DetailRow label={t('common.note')} value={movement.note} />
          <DetailRow
            label={t('treasury.reversedMovement')}
            value={movement.reverses_id && t('common.view')}
            onPress={getRecordLink('cash_movement', movement.reverses_id)}
          />
        </View>
        {canVoid && isVoidedFromSource && (
          <Notice tone="info" message={t('treasury.errors.movement_has_source')} />
        )}
      </ScrollBody>
      <ActionBar>
        {canVoid && !isVoidedFromSource && (
          <VoidButton
            title={title}
            effect={movement.transfer_id ? `${effect} ${t('treasury.voidsWholeTransfer')}` : effect}
            onVoid={reason => voidMovement({path: {id: movement.id}, body: {reason}})}
          />
        )}
      </ActionBar>
    </>
  );
}

function getSourceEntity({source_type: sourceType}: CashMovement): Entity | undefined {
  return sourceType === 'opening_balance' || sourceType === 'adjustment' ? undefined : sourceType;
}
