import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useMemo,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {useRequiredContext} from '../../store/contexts';
import {ModalLayer} from './ModalLayer';
import {Toast, type ToastMessage} from './Toast';

export interface Overlay {
  /** Shows a Sheet over the app. It resolves to what render passes to close, or to undefined if dismissed. */
  showSheet<Result>(
    render: (close: (result?: Result) => void) => ReactNode,
  ): Promise<Result | undefined>;
  showToast(text: string, tone?: ToastMessage['tone']): void;
}

interface Layer {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

export function OverlayProvider({children}: PropsWithChildren): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);

  const overlay = useMemo<Overlay>(() => {
    let lastId = 0;
    return {
      showSheet: render =>
        new Promise(resolve => {
          const id = ++lastId;
          const removeLayer = () => setLayers(current => current.filter(layer => layer.id !== id));
          const close: Parameters<typeof render>[0] = result => {
            removeLayer();
            resolve(result);
          };
          Keyboard.dismiss();
          // The toast of the previous action would cover the sheet's text.
          setToast(current => (current?.tone === 'success' ? null : current));
          setLayers(current => [...current, {id, content: render(close), dismiss: () => close()}]);
        }),
      showToast: (text, tone = 'success') => setToast({text, tone}),
    };
  }, []);

  return (
    <OverlayContext value={overlay}>
      <View style={styles.app} aria-hidden={layers.length > 0}>
        {children}
      </View>
      {layers.map((layer, index) => (
        <ModalLayer key={layer.id} isCovered={index < layers.length - 1} onDismiss={layer.dismiss}>
          {layer.content}
        </ModalLayer>
      ))}
      {toast && <Toast message={toast} onChange={setToast} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
