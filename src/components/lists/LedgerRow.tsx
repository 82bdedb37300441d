import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, colors, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export interface LedgerRowProps {
  title: string;
  /** Empty entries are left out. */
  details?: (string | false | null | undefined)[];
  amount?: string;
  amountColor?: ColorName;
  /** Shown under the amount, such as the running balance. */
  amountDetail?: string;
  badge?: ReactNode;
  onPress?(): void;
}

export function LedgerRow({onPress, ...content}: LedgerRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <LedgerLines {...content} />
    </Touchable>
  );
}

/** The content of a LedgerRow, for use inside a Card. */
export function LedgerLines({
  title,
  details = [],
  amount,
  amountColor,
  amountDetail,
  badge,
}: Omit<LedgerRowProps, 'onPress'>): ReactElement {
  const visibleDetails = details.filter(Boolean);

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <AppText variant="strong" numberOfLines={6} style={styles.title}>
          {title}
        </AppText>
        {amount !== undefined && (
          <AppText variant="amount" color={amountColor} align="right">
            {amount}
          </AppText>
        )}
      </View>
      {(visibleDetails.length > 0 || amountDetail !== undefined) && (
        <View style={styles.line}>
          <View style={styles.detailClip}>
            <View style={styles.details}>
              {visibleDetails.map((detail, index) => (
                <View key={index} style={styles.detail}>
                  <AppText variant="caption" color="textMuted">
                    {detail}
                  </AppText>
                </View>
              ))}
            </View>
          </View>
          {amountDetail !== undefined && (
            <AppText variant="caption" color="textMuted">
              {amountDetail}
            </AppText>
          )}
        </View>
      )}
      {badge ? <View style={styles.badges}>{badge}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  lines: {gap: spacing.xs},
  // An amount that leaves the text less than its minWidth moves under it.
  line: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm},
  title: {flex: 1, minWidth: '55%'},
  // Each detail has a rule on its left. The negative margin clips the one that starts a line.
  detailClip: {flex: 1, minWidth: '55%', overflow: 'hidden'},
  details: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginLeft: -spacing.sm - 1},
  detail: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
