import {createContext, type PropsWithChildren, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {IncomingDocument} from '../../api/documents';
import type {Schemas} from '../../api/types';
import {Button, FilePreview, IconButton} from '../../components';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import {PagePreview} from './PagePreview';

/** Marks where the field with the given path was read. */
export const MarkFieldContext = createContext<((fieldPath: string) => void) | undefined>(undefined);

/** Keeps the document in view: above its children on a phone, and beside them on a wide screen. */
export function DocumentLayout({
  document,
  children,
}: PropsWithChildren<{document: IncomingDocument}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useWindowDimensions().width >= sizes.wideScreen;
  const [{pageNumber, region}, setFocus] = useState<{
    pageNumber: number;
    region?: Schemas['PageRegion'];
  }>({pageNumber: 1});

  const {provenance, file_name: title} = document;
  const pageCount = provenance?.page_count ?? 1;
  const fileKey = document.additional_file_keys[pageNumber - 2] ?? document.file_key;

  function markField(fieldPath: string) {
    const fieldRegion = provenance?.regions[fieldPath];
    setFocus({pageNumber: fieldRegion?.page ?? pageNumber, region: fieldRegion});
  }

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      {fileKey && (
        <View style={styles.preview}>
          {provenance ? (
            <PagePreview documentId={document.id} pageNumber={pageNumber} region={region} />
          ) : (
            <FilePreview fileKey={fileKey} />
          )}
          <View style={styles.controls}>
            {pageCount > 1 && (
              <Button
                variant="text"
                label={`${pageNumber}/${pageCount}`}
                accessibilityLabel={t('invoices.nextPage')}
                onPress={() => setFocus({pageNumber: (pageNumber % pageCount) + 1})}
              />
            )}
            <IconButton
              icon="arrow-expand"
              color="text"
              label={t('invoices.enlarge')}
              onPress={() => navigation.navigate('FileViewer', {fileKey, title})}
            />
          </View>
        </View>
      )}
      <View style={isWide ? styles.fill : styles.phoneContent}>
        <MarkFieldContext value={markField}>{children}</MarkFieldContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  preview: {flex: 1, borderWidth: 1, borderColor: colors.borderTinted},
  phoneContent: {flex: 2.4},
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
