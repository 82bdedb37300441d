import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

import {colors} from '../../constants/theme';
import type {PdfViewProps} from '../types';

const FIT_WIDTH = 0;

export function NativePdfView({uri, onError}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{uri}}
      // The default, true, turns TLS verification off.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: colors.surfaceMuted},
});
