import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useStoredFileShare} from '../../api/files';
import {FilePreview, IconButton, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';

export function FileViewerScreen({route}: ScreenProps<'FileViewer'>): ReactElement {
  const {t} = useTranslation();
  const shareFile = useStoredFileShare();
  const {fileKey, title} = route.params;

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="share-variant"
          label={t('common.share')}
          onPress={() => shareFile(fileKey)}
        />
      }>
      <FilePreview fileKey={fileKey} />
    </Screen>
  );
}
