import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface SectionTitleProps {
  icon: IconName;
  title: string;
  action?: ReactNode;
}

export function SectionTitle({icon, title, action}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="primary" />
      <AppText role="heading" variant="title" color="primary" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs},
  title: {flex: 1},
});
