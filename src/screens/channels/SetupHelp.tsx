import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton} from '../../components';
import {colors, radii, spacing} from '../../constants/theme';
import {useServices} from '../../store/contexts';

export function SetupSteps({steps}: {steps: readonly string[]}): ReactElement {
  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <AppText variant="amount" color="primary">
            {index + 1}.
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

/** A value that the administrator copies into a service's own settings. */
export function SetupValue({label, value}: {label: string; value: string}): ReactElement {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  return (
    <View style={styles.value}>
      <View style={styles.text}>
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
      <IconButton
        icon="share-variant-outline"
        color="primary"
        label={`${t('common.share')}: ${label}`}
        onPress={() => shareSheet.shareText(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {gap: spacing.sm},
  step: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTinted,
  },
});
