import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import type {LocalFile} from '../../services/types';
import {AppText} from '../AppText';
import {Button, IconButton} from '../Button';
import {useFileChooser} from '../files/useFileChooser';
import {FieldFrame, type FieldProps} from './FieldFrame';

/** The form's value is a LocalFile, or null. */
export function AttachmentField<Values extends FieldValues>({
  control,
  name,
  allowsPdf = false,
  ...appearance
}: FieldProps<Values> & {allowsPdf?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const chooseFiles = useFileChooser();
  const file: LocalFile | null | undefined = field.value;

  async function attachFile() {
    const [chosen] = await chooseFiles({title: appearance.label, allowsPdf});
    if (chosen) {
      field.onChange(chosen);
    }
  }

  return (
    <FieldFrame {...appearance} errorCode={fieldState.error?.message}>
      {file ? (
        <>
          {file.contentType.startsWith('image/') && (
            <Image source={{uri: file.uri}} style={styles.thumbnail} />
          )}
          <AppText numberOfLines={2} style={styles.name}>
            {file.name}
          </AppText>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('common.clearField', {label: appearance.label})}
            onPress={() => field.onChange(null)}
          />
        </>
      ) : (
        <View style={styles.button}>
          <Button
            variant="text"
            icon="paperclip"
            label={t(allowsPdf ? 'files.attachFile' : 'files.attachPhoto')}
            onPress={attachFile}
          />
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 64, height: 64},
  name: {flex: 1, paddingHorizontal: spacing.md},
  button: {flex: 1},
});
