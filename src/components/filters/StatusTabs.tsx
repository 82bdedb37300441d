import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface StatusTabsProps<Value> {
  tabs: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange(value: Value): void;
  /** Narrows the paddings, for use inside a card. */
  isCompact?: boolean;
}

export function StatusTabs<Value>({
  tabs,
  value,
  onChange,
  isCompact,
}: StatusTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tabs, isCompact && styles.compact]}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.target}>
              <View
                style={[styles.tab, isCompact && styles.compact, isSelected && styles.selectedTab]}>
                <AppText variant="label" color={isSelected ? 'textInverse' : 'text'}>
                  {tab.count ? `${tab.label} (${tab.count})` : tab.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.surfaceTinted},
  tabs: {flexGrow: 1, paddingHorizontal: spacing.gutter},
  target: {flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
  tab: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  compact: {paddingHorizontal: spacing.xs},
  selectedTab: {backgroundColor: colors.primary},
});
