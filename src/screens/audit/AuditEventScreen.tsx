import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCompanyList} from '../../api/administration';
import {
  ActionBar,
  AppText,
  Button,
  Notice,
  Screen,
  ScrollBody,
  SectionTitle,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDateTime} from '../../utils/dates';
import {describeEvent} from './describeEvent';
import {FieldChangeCard, FieldValueRow} from './FieldViews';
import {compareFields, listFields} from './snapshots';

export function AuditEventScreen({route}: ScreenProps<'AuditEvent'>): ReactElement {
  const {t} = useTranslation();
  const {event} = route.params;
  const openRecord = useRecordLink()(event.entity, event.entity_id);
  const companies = useCompanyList().data ?? [];

  const context = {entity: event.entity, companies};
  const before = event.before && listFields(event.before, context);
  const after = event.after && listFields(event.after, context);
  const changes = before && after && compareFields(before, after);
  const otherFields = (after ?? before ?? []).filter(
    ({path}) => !changes?.some(change => change.path === path),
  );

  return (
    <Screen title={t('audit.event')}>
      <ScrollBody>
        <View>
          <AppText variant="title">{describeEvent(event)}</AppText>
          <AppText color="textMuted">{formatDateTime(event.at)}</AppText>
        </View>
        {changes && <SectionTitle icon="swap-horizontal" title={t('audit.changes')} />}
        {changes?.length === 0 && <Notice tone="neutral" message={t('audit.noChanges')} />}
        {changes?.map(change => (
          <FieldChangeCard key={change.path} change={change} />
        ))}
        {otherFields.length > 0 && (
          <View>
            <SectionTitle
              icon="text-box-outline"
              title={t(changes ? 'audit.unchanged' : 'audit.values')}
            />
            {otherFields.map(field => (
              <FieldValueRow key={field.path} field={field} />
            ))}
          </View>
        )}
      </ScrollBody>
      <ActionBar>
        {openRecord && event.verb !== 'delete' && (
          <Button variant="outline" label={t('audit.openRecord')} onPress={openRecord} />
        )}
      </ActionBar>
    </Screen>
  );
}
