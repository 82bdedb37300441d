import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {isRejection} from '../../api/errors';
import {AppText, Notice, ProgressBar} from '../../components';
import {colors, spacing} from '../../constants/theme';
import {describeError} from '../../utils/i18n';
import type {InvoiceScanner} from './useInvoiceScanner';

export function UploadStatus({scanner}: {scanner: InvoiceScanner}): ReactElement {
  const {t} = useTranslation();
  const {upload, failures, retryUpload} = scanner;
  const progressLabel = t('invoices.uploading', {name: upload?.fileName});

  return (
    <>
      {failures.map(({pages, error}) => (
        <Notice
          key={pages[0].uri}
          tone="danger"
          message={t('invoices.uploadFailed', {name: pages[0].name, cause: describeError(error)})}
          action={
            isRejection(error)
              ? undefined
              : {label: t('common.retry'), onPress: () => retryUpload(pages)}
          }
        />
      ))}
      {upload && (
        <View style={styles.progress}>
          <AppText variant="label" numberOfLines={1}>
            {progressLabel}
          </AppText>
          <ProgressBar fraction={upload.fraction} label={progressLabel} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.sm, padding: spacing.md, backgroundColor: colors.surfaceTinted},
});
