import {Children, createContext, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../constants/theme';

export const IsInActionBarContext = createContext(false);

/** The row of equally sized buttons at the foot of a screen. It is absent when it has none. */
export function ActionBar({children}: PropsWithChildren): ReactElement | null {
  const buttons = Children.toArray(children) as ReactElement[];
  if (buttons.length === 0) {
    return null;
  }
  return (
    <View style={styles.bar}>
      {buttons.map(button => (
        <View key={button.key} style={styles.slot}>
          <IsInActionBarContext value={true}>{button}</IsInActionBarContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  slot: {flex: 1},
});
