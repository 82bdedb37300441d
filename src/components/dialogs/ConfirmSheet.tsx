import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../constants/theme';
import {ActionBar} from '../ActionBar';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {FieldFrame} from '../form/FieldFrame';
import {Input} from '../form/Input';
import {Sheet} from './Sheet';

export interface Confirmation {
  title: string;
  /** The effect of confirming, with its amounts. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmSheetProps extends Confirmation {
  requiresReason: boolean;
  onConfirm(reason: string): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  requiresReason,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isReasonMissing = requiresReason && reason.trim() === '';

  return (
    <Sheet title={title}>
      <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
        <AppText>{message}</AppText>
        {requiresReason && (
          <FieldFrame
            label={t('common.reason')}
            errorCode={hasSubmitted && isReasonMissing ? 'required' : undefined}>
            <Input
              aria-label={t('common.reason')}
              autoFocus
              multiline
              maxLength={2000}
              value={reason}
              onChangeText={setReason}
            />
          </FieldFrame>
        )}
      </ScrollView>
      <ActionBar>
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'success'}
          label={confirmLabel}
          onPress={() => (isReasonMissing ? setHasSubmitted(true) : onConfirm(reason.trim()))}
        />
      </ActionBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter},
});
