import LottieView from 'lottie-react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import successAnimation from '../../assets/success.json';
import {spacing} from '../constants/theme';
import {AppText} from './AppText';
import {ScrollBody} from './Screen';

const animationSize = {width: 132, height: 132};

interface SuccessViewProps {
  title: string;
  /** The document's number, the amount and the like. */
  lines: (string | false | undefined)[];
}

/** The body of the screen that follows an order, a collection, a payment or a signature. Its children are buttons. */
export function SuccessView({
  title,
  lines,
  children,
}: PropsWithChildren<SuccessViewProps>): ReactElement {
  return (
    <ScrollBody>
      <View style={styles.summary}>
        <LottieView
          source={successAnimation}
          autoPlay
          loop={false}
          style={animationSize}
          webStyle={animationSize}
        />
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="title" color="textMuted" align="center">
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm},
  actions: {gap: spacing.sm},
});
