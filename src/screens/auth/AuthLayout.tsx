import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {SafeAreaView} from 'react-native-safe-area-context';
import {SvgXml} from 'react-native-svg';

import {logoSvg, wordmarkSvg} from '../../constants/artwork';
import {colors, sizes, spacing} from '../../constants/theme';

/** Keeps the submit button in view under the focused field. */
const BUTTON_CLEARANCE = 150;

/** The frame of the signed-out screens. */
export function AuthLayout({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <View accessible role="img" aria-label={t('common.appName')} style={styles.brand}>
          <SvgXml xml={logoSvg} width={104} height={104} />
          <SvgXml xml={wordmarkSvg} width={150} height={34} />
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  brand: {alignItems: 'center', gap: spacing.md, marginBottom: spacing.gutter},
});
