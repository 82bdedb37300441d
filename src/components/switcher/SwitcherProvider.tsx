import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {BackHandler} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../constants/theme';
import {MembershipList} from './MembershipList';

export const OpenSwitcherContext = createContext<(() => void) | undefined>(undefined);

/** Hosts the sheet that changes the active organization and company. */
export function SwitcherProvider({children}: PropsWithChildren): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openSwitcher = useCallback(() => setIsOpen(true), []);
  const closeSwitcher = useCallback(() => setIsOpen(false), []);

  return (
    <OpenSwitcherContext value={openSwitcher}>
      {children}
      {isOpen && <SwitcherSheet onClose={closeSwitcher} />}
    </OpenSwitcherContext>
  );
}

function SwitcherSheet({onClose}: {onClose(): void}) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      topInset={insets.top}
      backdropComponent={Backdrop}
      onClose={onClose}>
      <BottomSheetScrollView
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.gutter}}>
        <MembershipList onSwitched={onClose} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}
