import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, Screen} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type RecordReference, type ScreenProps, useAppNavigation} from '../../navigation/types';
import {AuditEventList} from './AuditEventList';

export function RecordHistoryScreen({route}: ScreenProps<'RecordHistory'>): ReactElement {
  const {t} = useTranslation();
  const {entity, id} = route.params;
  return (
    <Screen title={t('audit.history')}>
      <AuditEventList filters={{entity, entity_id: id}} />
    </Screen>
  );
}

export function HistoryButton(record: RecordReference): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!useHasPermission('audit.view')) {
    return null;
  }
  return (
    <IconButton
      icon="history"
      label={t('audit.viewHistory')}
      onPress={() => navigation.push('RecordHistory', record)}
    />
  );
}
