import {type ReactElement, useContext, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {type ColorName, colors, radii, sizes, spacing} from '../constants/theme';
import {describeError} from '../utils/i18n';
import {IsInActionBarContext} from './ActionBar';
import {AppText} from './AppText';
import {OverlayContext} from './dialogs/OverlayProvider';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const variants = {
  primary: {background: 'primary', border: 'primary', text: 'textInverse'},
  success: {background: 'success', border: 'success', text: 'textInverse'},
  danger: {background: 'danger', border: 'danger', text: 'textInverse'},
  dark: {background: 'text', border: 'text', text: 'textInverse'},
  outline: {background: 'surface', border: 'primary', text: 'primary'},
  dangerOutline: {background: 'surface', border: 'danger', text: 'danger'},
  text: {background: undefined, border: undefined, text: 'primary'},
} as const;

type ButtonVariant = keyof typeof variants;

/** While a returned promise is pending, the button spins and ignores presses. A rejection is shown as a toast. */
type PressHandler = () => unknown;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Needed when label alone is ambiguous, as in a list of cards. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const {isBusy, handlePress} = usePressHandler(onPress);
  const isInActionBar = useContext(IsInActionBarContext);
  const {background, border, text} = variants[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        background && [
          styles.framed,
          {backgroundColor: colors[background], borderColor: colors[border]},
        ],
        isInActionBar && styles.fullHeight,
        isDisabled && styles.disabled,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  /** The default suits the top bar. */
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textInverse',
}: IconButtonProps): ReactElement {
  const {isBusy, handlePress} = usePressHandler(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={styles.iconButton}>
      {isBusy ? <ActivityIndicator color={colors[color]} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

function usePressHandler(onPress: PressHandler) {
  const overlay = useContext(OverlayContext);
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before the render that shows the first.
  const isRunning = useRef(false);

  function handlePress() {
    const result = isRunning.current ? undefined : onPress();
    if (result instanceof Promise) {
      isRunning.current = true;
      setIsBusy(true);
      result
        .catch(error => overlay?.showToast(describeError(error), 'danger'))
        .finally(() => {
          isRunning.current = false;
          setIsBusy(false);
        });
    }
  }

  return {isBusy, handlePress};
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  framed: {borderWidth: 1, borderRadius: radii.button},
  fullHeight: {flexGrow: 1},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
