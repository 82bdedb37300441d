import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {IncomingDocument} from '../../api/documents';
import {FilePreview, IconButton} from '../../components';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';

/** Keeps the document in view: above its children on a phone, and beside them on a wide screen. */
export function DocumentLayout({
  document,
  children,
}: PropsWithChildren<{document: IncomingDocument}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useWindowDimensions().width >= sizes.wideScreen;
  const {file_key: fileKey, file_name: title} = document;

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      {fileKey && (
        <View style={styles.fill}>
          <FilePreview fileKey={fileKey} />
          <View style={styles.enlargeButton}>
            <IconButton
              icon="arrow-expand"
              color="text"
              label={t('invoices.enlarge')}
              onPress={() => navigation.navigate('FileViewer', {fileKey, title})}
            />
          </View>
        </View>
      )}
      <View style={isWide ? styles.fill : styles.phoneContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  phoneContent: {flex: 2.4},
  enlargeButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
