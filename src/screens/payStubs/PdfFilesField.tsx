import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, Button, type FieldProps, Icon, IconButton} from '../../components';
import {FieldFrame} from '../../components/form/FieldFrame';
import {spacing} from '../../constants/theme';
import type {LocalFile} from '../../services/types';
import {useServices} from '../../store/contexts';

/** The form's value is a list of files. Without allowsMultiple, a new choice replaces the last one. */
export function PdfFilesField<Values extends FieldValues>({
  control,
  name,
  allowsMultiple = false,
  ...appearance
}: FieldProps<Values> & {allowsMultiple?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {filePicker} = useServices();
  const {field, fieldState} = useController({control, name});
  const files: LocalFile[] = field.value;

  async function addFiles() {
    const picked = await filePicker.pickDocuments({kind: 'pdf', allowsMultiple});
    if (picked.length > 0) {
      field.onChange(allowsMultiple ? [...files, ...picked] : picked);
    }
  }

  return (
    <FieldFrame {...appearance} errorCode={fieldState.error?.message}>
      <View style={styles.fill}>
        {files.map((file, index) => (
          <View key={index} style={styles.row}>
            <Icon name="file-pdf-box" color="primary" />
            <AppText numberOfLines={2} style={styles.fill}>
              {file.name}
            </AppText>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.clearField', {label: file.name})}
              onPress={() => field.onChange(files.filter(other => other !== file))}
            />
          </View>
        ))}
        <Button
          variant="text"
          icon="paperclip"
          label={t('payStubUploads.pickFiles')}
          onPress={addFiles}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md},
});
