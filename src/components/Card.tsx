import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../constants/theme';
import {Touchable} from './Touchable';

/** A card with onPress is one control, so it must not contain buttons. */
export function Card({onPress, children}: PropsWithChildren<{onPress?(): void}>): ReactElement {
  if (!onPress) {
    return <View style={styles.card}>{children}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderTinted,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
});
