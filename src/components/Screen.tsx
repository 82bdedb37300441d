import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactElement, type ReactNode, useContext} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../constants/theme';
import {type RecordReference, useModules} from '../navigation/types';
import {ConnectionBanner} from './ConnectionBanner';
import {TopBar} from './TopBar';

interface ScreenProps {
  title: string;
  /** IconButtons for the top bar. */
  actions?: ReactNode;
  /** The record that the screen shows, for actions such as its history. */
  record?: RecordReference;
  /** A form hides the switcher, since changing organization would discard what was typed. */
  isForm?: boolean;
}

/** The frame of every signed-in screen. Its children form a column that ends above the keyboard. */
export function Screen({
  title,
  actions,
  record,
  isForm = false,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const modules = useModules();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}>
      <TopBar title={title} hasBackButton={!isTab} canSwitch={!isForm}>
        {record &&
          modules.map(
            ({RecordAction}, index) => RecordAction && <RecordAction key={index} {...record} />,
          )}
        {actions}
      </TopBar>
      <View
        style={[
          styles.content,
          {paddingBottom, paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <ConnectionBanner showsQueue={!isForm} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling, padded body of a record screen. */
export function ScrollBody({children}: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      style={styles.content}
      contentContainerStyle={styles.body}
      keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  content: {flex: 1},
  body: {flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter},
});
