import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDashboardQuery} from '../../api/dashboard';
import {AppText, QueryView, Sparkline, Touchable} from '../../components';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import type {CardProps} from './filters';

export function CashCard({filters: {currency}}: CardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useDashboardQuery('/dashboard/cash', {currency});

  return (
    <QueryView query={query}>
      {position => (
        <View style={styles.card}>
          <Touchable
            onPress={() => navigation.navigate('RegisterBalanceList', {currency})}
            style={styles.row}>
            <View>
              <AppText variant="label" color="borderTinted">
                {t('dashboard.available')}
              </AppText>
              <AppText variant="headline" color="textInverse">
                {formatMoney(position.total, currency)}
              </AppText>
            </View>
            <View style={styles.trend}>
              <Sparkline
                values={position.weekly_balances.map(Number)}
                color="accent"
                includesZero={false}
              />
            </View>
          </Touchable>
          <View style={styles.row}>
            {position.groups.map(({kind, total}) => (
              <Touchable
                key={kind}
                onPress={() => navigation.navigate('RegisterBalanceList', {currency, kind})}
                style={styles.group}>
                <AppText variant="caption" color="borderTinted">
                  {t(`treasury.kinds.${kind}`)}
                </AppText>
                <AppText variant="label" color="textInverse">
                  {formatMoney(total, currency)}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primary,
  },
  row: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
  trend: {flexGrow: 1, flexBasis: 96},
  group: {flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center'},
});
