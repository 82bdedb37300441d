import i18next from 'i18next';

import type {AuditEvent} from '../../api/audit';

/** Writes an event as a sentence: "Marta Quiroga anuló el comprobante A 00003-00000045". */
export function describeEvent(
  event: Pick<AuditEvent, 'entity' | 'verb' | 'label' | 'user_name'>,
): string {
  const {entity, verb, label} = event;
  const replace = {
    actor: event.user_name ?? i18next.t('common.appName'),
    record: `${i18next.t(`audit.entities.${entity}.phrase`)} ${label}`.trim(),
    label: label || i18next.t('audit.unnamedDevice'),
  };
  return i18next.t(`audit.verbs.${verb}.sentence`, {replace});
}
