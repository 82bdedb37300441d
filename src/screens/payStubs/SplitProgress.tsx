import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {PayStubUpload} from '../../api/payStubs';
import {EmptyState, LoadingState} from '../../components';
import {LabelledProgress} from './LabelledProgress';

/** Shows a spinner until the server has counted the pages, and then a progress bar. */
export function SplitProgress({upload}: {upload: PayStubUpload}): ReactElement {
  const {t} = useTranslation();
  const {page_count: pageCount, processed_page_count: processedCount} = upload;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon="file-multiple-outline"
          title={t('payStubUploads.processing')}
          hint={t('payStubUploads.processingHint')}
        />
        {pageCount > 0 ? (
          <LabelledProgress
            label={t('payStubUploads.progress', {processedCount, pageCount})}
            fraction={processedCount / pageCount}
          />
        ) : (
          <LoadingState message={t('payStubUploads.reading')} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
