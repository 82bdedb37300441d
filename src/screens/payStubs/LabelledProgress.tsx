import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, ProgressBar} from '../../components';
import {spacing} from '../../constants/theme';

export function LabelledProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} fraction={fraction} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
