import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

const durationsMs = {success: 3000, warning: 7000, danger: 7000};

/** Clears an action bar and the tab bar. */
const BOTTOM_OFFSET = 136;

export interface ToastMessage {
  text: string;
  tone: keyof typeof durationsMs;
}

interface ToastProps {
  message: ToastMessage;
  onChange(message: null): void;
}

export function Toast({message, onChange}: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => onChange(null), durationsMs[message.tone]);
    return () => clearTimeout(timer);
  }, [message, onChange]);

  return (
    <View
      style={[
        styles.toast,
        {bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors[message.tone]},
      ]}>
      <Icon
        name={message.tone === 'success' ? 'check-circle' : 'alert-circle'}
        color="textInverse"
      />
      <AppText variant="strong" color="textInverse" style={styles.text}>
        {message.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
  text: {flex: 1},
});
