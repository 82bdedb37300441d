import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useSalespersonOptions} from '../../../api/orders';
import {DetailRow, ScrollBody, useDialogs} from '../../../components';
import {FieldFrame, PressableField} from '../../../components/form/FieldFrame';
import {Input} from '../../../components/form/Input';
import {useHasPermission} from '../../../hooks/useSession';
import type {EntryStore} from './orderEntry';

export function EntryDetails({store}: {store: EntryStore}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {customer, salesperson, note} = useStore(store);
  const canAssign = useHasPermission('orders.view_all');

  async function changeSalesperson() {
    const member = await dialogs.pickItem({
      title: t('orders.salesperson'),
      useItems: function useSalespeople(search: string) {
        return useSalespersonOptions(search, customer.company_id);
      },
      describeItem: item => ({title: item.full_name}),
    });
    if (member) {
      store.setState({salesperson: member});
    }
  }

  return (
    <ScrollBody>
      {canAssign ? (
        <PressableField
          label={t('orders.salesperson')}
          icon="magnify"
          text={salesperson.full_name}
          onPress={changeSalesperson}
        />
      ) : (
        <DetailRow label={t('orders.salesperson')} value={salesperson.full_name} />
      )}
      <FieldFrame label={t('common.note')} hint={t('orders.noteHint')}>
        <Input
          aria-label={t('common.note')}
          multiline
          maxLength={2000}
          value={note}
          onChangeText={text => store.setState({note: text})}
        />
      </FieldFrame>
    </ScrollBody>
  );
}
