import {formatFieldValue, getFieldLabel, isTechnicalField, type SnapshotContext} from './fieldText';

/** One field of a record, in the user's words. */
export interface SnapshotField {
  /** Identifies the field in both snapshots of an event. */
  path: string;
  label: string;
  /** One text, or one for each item of a list. */
  values: string[];
  isList: boolean;
}

export interface FieldChange extends Omit<SnapshotField, 'values'> {
  removed: string[];
  added: string[];
}

/** The server writes fields alphabetically. They are shown in the order of the first pattern that they match. */
const fieldOrder = [
  /name$/,
  /(^|_)(kind|type|point_of_sale|number|status)$/,
  /^(date|currency|total|amount)$/,
  /^/,
];

/** Flattens the JSON of a record. Empty fields, identifiers and other technical fields are left out. */
export function listFields(
  snapshot: object,
  context: SnapshotContext,
  parentName?: string,
): SnapshotField[] {
  const entries = Object.entries(snapshot).sort(
    ([first], [second]) => getFieldRank(first) - getFieldRank(second),
  );

  return entries.flatMap(([name, value]: [string, unknown]) => {
    if (isTechnicalField(name)) {
      return [];
    }
    const label = getFieldLabel(name, parentName ?? context.entity);
    if (isObject(value) && !Array.isArray(value)) {
      return listFields(value, context, name).map(field => ({
        ...field,
        path: `${name}.${field.path}`,
        label: `${label} · ${field.label}`,
      }));
    }
    const values = [value]
      .flat()
      .map(item => formatItem(name, item, context))
      .filter(Boolean);
    return values.length > 0 ? {path: name, label, values, isList: Array.isArray(value)} : [];
  });
}

/** Returns the fields that differ. Of a list, it keeps only the items that were removed or added. */
export function compareFields(before: SnapshotField[], after: SnapshotField[]): FieldChange[] {
  const fieldsByPath = new Map([...after, ...before].map(field => [field.path, field]));

  return [...fieldsByPath.values()]
    .map(({path, label, isList}) => {
      const oldValues = before.find(field => field.path === path)?.values ?? [];
      const newValues = after.find(field => field.path === path)?.values ?? [];
      return {
        path,
        label,
        isList,
        removed: subtractItems(oldValues, newValues),
        added: subtractItems(newValues, oldValues),
      };
    })
    .filter(({removed, added}) => removed.length + added.length > 0);
}

/** Writes a value, or a line of a document with all its fields. */
function formatItem(name: string, item: unknown, context: SnapshotContext): string {
  if (!isObject(item)) {
    return formatFieldValue(name, item, context);
  }
  return listFields(item, context, name)
    .map(field => `${field.label}: ${field.values.join(', ')}`)
    .join('; ');
}

/** Multiset difference: each item of subtrahend cancels one equal item. */
function subtractItems(items: string[], subtrahend: string[]): string[] {
  const remainingCounts = new Map<string, number>();
  subtrahend.forEach(item => remainingCounts.set(item, (remainingCounts.get(item) ?? 0) + 1));

  return items.filter(item => {
    const remainingCount = remainingCounts.get(item) ?? 0;
    remainingCounts.set(item, remainingCount - 1);
    return remainingCount <= 0;
  });
}

function getFieldRank(name: string): number {
  return fieldOrder.findIndex(pattern => pattern.test(name));
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}
