import {isValid, parseISO} from 'date-fns';
import i18next from 'i18next';

import type {Entity} from '../../api/types';
import {strings} from '../../constants/strings';
import {formatDate, formatDateTime, formatMonth} from '../../utils/dates';
import {DECIMAL_PATTERN, formatDecimal} from '../../utils/decimals';
import {formatTaxId, getJurisdictionName} from '../../utils/fiscal';

export interface SnapshotContext {
  entity: Entity;
  companies: {id: string; legal_name: string}[];
}

// A snapshot has no schema, so a field's type is inferred from its name. Text that a user typed is never reformatted.
const TEXT_FIELD =
  /(^|_)(name|note|reason|text|title|comment|address|sku|reference|number|phone|email|sender)$/;
const FILE_FIELD = /(file|photo|signature)_key$/;
const ENUM_FIELD =
  /(^|_)(status|kind|type|methods?|direction|channel|currency|outcome|code|entity)$/;
const DECIMAL_FIELD = new RegExp(
  '(^|_)(amount|total|subtotal|net|price|cost|balance|base|qty|stock|factor|yield|rate|percent|limit|' +
    'credit|vat|discount|untaxed|exempt|rounding|on_account|minimum|bound|ARS|USD)(_|$)',
);

const UUID_VALUE = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const DATE_VALUE = /^\d{4}-\d\d-\d\d$/;
const INSTANT_VALUE = /^\d{4}-\d\d-\d\dT\d\d:/;
const PERIOD_VALUE = /^\d{4}-(0[1-9]|1[0-2])$/;

const technicalFields = ['version', 'key', 'role_key', 'confidence', 'provenance', 'warnings'];

export function isTechnicalField(name: string): boolean {
  return technicalFields.includes(name) || name.endsWith('sha256');
}

/**
 * Looks a field up in the `auditFields` of every strings catalog. An entry named "<owner>/<field>" takes
 * precedence, where ownerName is the entity or the field that contains it.
 */
export function getFieldLabel(name: string, ownerName: string): string {
  const keys = [
    ...buildCatalogKeys(`auditFields.${ownerName}/${name}`),
    ...buildCatalogKeys(`auditFields.${name}`),
  ];
  return translateFirst(keys, name);
}

/** Returns the text of a scalar value, or "" for one that is not shown, such as a UUID. */
export function formatFieldValue(
  name: string,
  value: unknown,
  {companies}: SnapshotContext,
): string {
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'audit.yes' : 'audit.no');
  }
  const text = String(value ?? '');
  if (text === '' || TEXT_FIELD.test(name)) {
    return text;
  }
  if (/company_ids?$/.test(name)) {
    return companies.find(({id}) => id === text)?.legal_name ?? i18next.t('audit.otherCompany');
  }
  if (FILE_FIELD.test(name)) {
    // The key's last characters make a replaced file show as a change.
    return i18next.t('audit.file', {suffix: text.slice(-4).toUpperCase()});
  }
  if (name === 'permissions') {
    const [moduleName, action] = text.split('.');
    const moduleLabel = translateFirst([`permissions.modules.${moduleName}`], moduleName);
    return `${moduleLabel}: ${translateFirst([`permissions.labels.${text}`], action)}`;
  }
  return ENUM_FIELD.test(name) ? translateEnumValue(name, text) : formatNumberOrDate(name, text);
}

function formatNumberOrDate(name: string, text: string): string {
  if (name.endsWith('tax_id')) {
    return formatTaxId(text);
  }
  if (name === 'jurisdiction') {
    return getJurisdictionName(Number(text)) ?? text;
  }
  if (DECIMAL_FIELD.test(name) && DECIMAL_PATTERN.test(text)) {
    return formatDecimal(text, text.split('.')[1]?.length);
  }
  if (DATE_VALUE.test(text) && isValid(parseISO(text))) {
    return formatDate(text);
  }
  if (INSTANT_VALUE.test(text) && isValid(new Date(text))) {
    return formatDateTime(text);
  }
  if (PERIOD_VALUE.test(text)) {
    return formatMonth(text, i18next.language);
  }
  return UUID_VALUE.test(text) ? '' : text;
}

function translateEnumValue(name: string, value: string): string {
  const keys = [
    ...buildCatalogKeys(`auditValues.${value}`),
    `common.currencies.${value}`,
    `common.paymentMethods.${value}`,
    `common.withholdingKinds.${value}`,
    `invoices.channels.${value}`,
    `invoices.kinds.${value}`,
    `audit.entities.${value}.name`,
    ...(name.endsWith('code') ? buildCatalogKeys(`errors.${value}`) : []),
  ];
  return translateFirst(keys, value);
}

function buildCatalogKeys(entry: string): string[] {
  return Object.keys(strings.es).map(catalogName => `${catalogName}.${entry}`);
}

/** Without a translation, it writes identifier as words: "due_date" becomes "Due date". */
function translateFirst(keys: string[], identifier: string): string {
  const words = identifier.replace(/_/g, ' ');
  return i18next.t(keys, {defaultValue: words.charAt(0).toUpperCase() + words.slice(1)});
}
