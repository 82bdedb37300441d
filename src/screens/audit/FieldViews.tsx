import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Card, DetailRow} from '../../components';
import {colors, radii, spacing, type Tone, tones} from '../../constants/theme';
import type {FieldChange, SnapshotField} from './snapshots';

export function FieldChangeCard({change}: {change: FieldChange}): ReactElement {
  const {t} = useTranslation();
  const {label, isList, removed, added} = change;

  return (
    <Card>
      <AppText variant="strong">{label}</AppText>
      {isList ? (
        <>
          {removed.length > 0 && (
            <ValueBox tone="danger" title={t('audit.removed')} values={removed} />
          )}
          {added.length > 0 && <ValueBox tone="success" title={t('audit.added')} values={added} />}
        </>
      ) : (
        <>
          <ValueBox tone="danger" title={t('audit.before')} values={removed} />
          <ValueBox tone="success" title={t('audit.after')} values={added} />
        </>
      )}
    </Card>
  );
}

export function FieldValueRow({field}: {field: SnapshotField}): ReactElement {
  if (!field.isList) {
    return <DetailRow label={field.label} value={field.values[0]} />;
  }
  return (
    <View style={styles.list}>
      <ValueBox tone="neutral" title={field.label} values={field.values} />
    </View>
  );
}

function ValueBox({tone, title, values}: {tone: Tone; title: string; values: string[]}) {
  const {t} = useTranslation();
  const {background, foreground} = tones[tone];
  const texts = values.length > 0 ? values : [t('audit.noValue')];

  return (
    <View
      accessible
      aria-label={`${title}: ${texts.join('; ')}`}
      style={[styles.box, {backgroundColor: colors[background]}]}>
      <AppText variant="label" color={foreground}>
        {title}
      </AppText>
      {texts.map((text, index) => (
        <AppText key={index}>{text}</AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {paddingVertical: spacing.sm},
  box: {gap: spacing.xs, padding: spacing.sm, borderRadius: radii.field},
});
