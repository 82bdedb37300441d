import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {allEntities, allVerbs, useActorList} from '../../api/audit';
import type {Entity, Schemas} from '../../api/types';
import {
  CompanyFilter,
  FilterBand,
  FilterRow,
  IconButton,
  type Option,
  type Period,
  PeriodFilter,
  Screen,
  SelectFilter,
  useDialogs,
} from '../../components';
import {useActiveCompanyId} from '../../hooks/useSession';
import {AuditEventList} from './AuditEventList';

interface AuditFilters {
  actor?: Schemas['Member'];
  entity?: Entity;
  verb?: Schemas['Verb'];
  period?: Period;
}

export function AuditLogScreen(): ReactElement {
  const {t} = useTranslation();
  const companyId = useActiveCompanyId();
  const [filters, setFilters] = useState<AuditFilters>({});
  const {actor, entity, verb, period} = filters;
  const isFiltered = Boolean(actor || entity || verb || period?.date_from);

  return (
    <Screen
      title={t('audit.title')}
      actions={
        isFiltered && (
          <IconButton
            icon="filter-off-outline"
            label={t('audit.clearFilters')}
            onPress={() => setFilters({})}
          />
        )
      }>
      <AuditFilterBand filters={filters} onChange={change => setFilters({...filters, ...change})} />
      <AuditEventList
        filters={{company_id: companyId, user_id: actor?.id, entity, action: verb, ...period}}
        isFiltered={isFiltered}
      />
    </Screen>
  );
}

function AuditFilterBand({
  filters,
  onChange,
}: {
  filters: AuditFilters;
  onChange(change: AuditFilters): void;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  async function pickActor() {
    const actor = await dialogs.pickItem({
      title: t('admin.users.user'),
      useItems: useActorList,
      describeItem: member => ({title: member.full_name}),
    });
    if (actor) {
      onChange({actor});
    }
  }

  return (
    <FilterBand>
      <CompanyFilter />
      <PeriodFilter value={filters.period ?? {}} onChange={period => onChange({period})} />
      <FilterRow
        icon="account-outline"
        label={t('admin.users.user')}
        value={filters.actor?.full_name ?? t('audit.anyUser')}
        onPress={pickActor}
      />
      <SelectFilter
        icon="shape-outline"
        label={t('audit.entity')}
        options={buildOptions(t('audit.anyEntity'), allEntities, entity =>
          t(`audit.entities.${entity}.name`),
        )}
        value={filters.entity}
        onChange={entity => onChange({entity})}
      />
      <SelectFilter
        icon="gesture-tap"
        label={t('audit.action')}
        options={buildOptions(t('audit.anyAction'), allVerbs, verb =>
          t(`audit.verbs.${verb}.name`),
        )}
        value={filters.verb}
        onChange={verb => onChange({verb})}
      />
    </FilterBand>
  );
}

/** Returns the option that clears a filter, followed by one for each of values in alphabetical order. */
function buildOptions<Value>(
  anyLabel: string,
  values: Value[],
  getLabel: (value: Value) => string,
): Option<Value | undefined>[] {
  const options = values.map(value => ({value, label: getLabel(value)}));
  options.sort((first, second) => first.label.localeCompare(second.label));
  return [{value: undefined, label: anyLabel}, ...options];
}
