import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing, type Tone, tones} from '../constants/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

export function Notice({tone, message, icon = toneIcons[tone], action}: NoticeProps): ReactElement {
  const {background, foreground} = tones[tone];
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText
        role="alert"
        aria-live="polite"
        variant="label"
        color={foreground}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
