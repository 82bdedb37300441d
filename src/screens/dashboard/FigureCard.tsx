import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Currency} from '../../api/types';
import {AppText, Icon, Sparkline, Touchable} from '../../components';
import {type ColorName, colors, radii, spacing} from '../../constants/theme';
import {formatMoney} from '../../utils/decimals';

interface FigureCardProps {
  title: string;
  /** Absent until the figure has loaded. */
  amount?: string;
  currency: Currency;
  onPress(): void;
}

/** A headline amount over a small chart. */
export function FigureCard({
  title,
  amount,
  currency,
  onPress,
  children,
}: PropsWithChildren<FigureCardProps>): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" color="textMuted">
          {title}
        </AppText>
        <Icon name="chevron-right" size={18} color="textMuted" />
      </View>
      <AppText variant="amount">{amount ? formatMoney(amount, currency) : '—'}</AppText>
      <View style={styles.chart}>{children}</View>
    </Touchable>
  );
}

export function WeeklyTrend({amounts, color}: {amounts: string[]; color: ColorName}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Sparkline values={amounts.map(Number)} color={color} includesZero />
      <AppText variant="caption" color="textMuted" align="right">
        {t('dashboard.trend')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderTinted,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  heading: {flexDirection: 'row', justifyContent: 'space-between'},
  chart: {gap: spacing.xs, paddingTop: spacing.sm},
});
