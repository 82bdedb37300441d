import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, type Tone, tones} from '../constants/theme';
import {AppText} from './AppText';

export function Badge({label, tone = 'info'}: {label: string; tone?: Tone}): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <AppText variant="label" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

export function CountBadge({count}: {count?: number}): ReactElement | null {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, styles.count]}>
      <AppText variant="amount">{count > 99 ? '99+' : count}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sheet,
  },
  count: {minWidth: 26, alignItems: 'center', backgroundColor: colors.accent},
});
