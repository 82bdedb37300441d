import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {useFileLinkQuery} from '../../api/files';
import {colors} from '../../constants/theme';
import type {LocalFile} from '../../services/types';
import {useServices} from '../../store/contexts';
import {describeError} from '../../utils/i18n';
import {Notice} from '../Notice';
import {LoadingState} from '../States';

/** A zoomable view of a stored PDF or image. It fills its parent. */
export function FilePreview({fileKey}: {fileKey: string}): ReactElement {
  const {data: link, error, dataUpdatedAt, refetch} = useFileLinkQuery(fileKey);

  if (link) {
    const file = {uri: link.url, name: link.name, contentType: link.content_type};
    return <LocalFilePreview key={dataUpdatedAt} file={file} onRetry={refetch} />;
  }
  return <PreviewPlaceholder error={error} onRetry={refetch} />;
}

/** Stands in for a preview that is loading or failed to load. */
export function PreviewPlaceholder({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      {error ? (
        <Notice
          tone="neutral"
          message={describeError(error)}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      ) : (
        <LoadingState />
      )}
    </View>
  );
}

function LocalFilePreview({file, onRetry}: {file: LocalFile; onRetry?(): void}): ReactElement {
  const {t} = useTranslation();
  const {PdfView} = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = () => setHasFailed(true);

  if (hasFailed) {
    return (
      <View style={styles.container}>
        <Notice
          tone="neutral"
          message={t('files.previewFailed')}
          action={onRetry && {label: t('common.retry'), onPress: onRetry}}
        />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      {file.contentType === 'application/pdf' ? (
        <PdfView uri={file.uri} onError={reportFailure} />
      ) : (
        <ReactNativeZoomableView
          minZoom={1}
          maxZoom={8}
          zoomStep={1.5}
          visualTouchFeedbackEnabled={false}>
          <Image
            aria-label={file.name}
            source={{uri: file.uri}}
            resizeMode="contain"
            resizeMethod="scale"
            onError={reportFailure}
            style={styles.image}
          />
        </ReactNativeZoomableView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: {width: '100%', height: '100%'},
});
