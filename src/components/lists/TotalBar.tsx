import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** The navy total at the foot of a ledger. With children, usually DetailRows, a press expands them. */
export function TotalBar({
  label,
  value,
  children,
}: PropsWithChildren<{label: string; value: string}>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={children ? isExpanded : undefined}
        onPress={children ? () => setIsExpanded(!isExpanded) : undefined}
        style={styles.bar}>
        <AppText variant="strong" color="textInverse" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="title" color="textInverse" align="right">
          {value}
        </AppText>
        {children ? (
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textInverse" />
        ) : null}
      </Touchable>
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primary,
  },
  label: {flex: 1},
  details: {paddingHorizontal: spacing.gutter},
});
