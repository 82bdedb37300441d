import {createContext, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../constants/theme';

export const DismissLayerContext = createContext<(() => void) | null>(null);

interface ModalLayerProps {
  isCovered: boolean;
  onDismiss(): void;
}

/**
 * Draws in the app's own window. iOS cannot present a picker, or a second native modal, while one
 * is closing.
 */
export function ModalLayer({
  isCovered,
  onDismiss,
  children,
}: PropsWithChildren<ModalLayerProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  return (
    <View style={styles.layer} aria-hidden={isCovered}>
      <Modal
        isVisible
        coverScreen={false}
        deviceHeight={frame.height}
        deviceWidth={frame.width}
        backdropOpacity={0.5}
        animationInTiming={200}
        useNativeDriver
        useNativeDriverForBackdrop
        onBackdropPress={onDismiss}
        onBackButtonPress={onDismiss}
        style={styles.modal}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, {paddingTop: insets.top + spacing.xl}]}>
          <DismissLayerContext value={onDismiss}>{children}</DismissLayerContext>
        </KeyboardAvoidingView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden'},
  modal: {margin: 0},
  content: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
});
