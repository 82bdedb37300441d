import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice, useDialogs} from '../../components';

interface VoidButtonProps {
  /** The record's name, such as "Transferencia N.º 3". */
  title: string;
  /** What the void does to the balances. */
  effect: string;
  onVoid(reason: string): Promise<unknown>;
}

export function VoidButton({title, effect, onVoid}: VoidButtonProps): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  async function confirmVoid() {
    const reason = await dialogs.askReason({
      title: t('treasury.voidTitle', {title}),
      message: effect,
      confirmLabel: t('common.void'),
    });
    if (reason) {
      await onVoid(reason);
    }
  }

  return <Button variant="dangerOutline" label={t('common.void')} onPress={confirmVoid} />;
}

/** It is absent for a record that is not voided. */
export function VoidNotice({reason}: {reason: string | undefined}): ReactElement | null {
  const {t} = useTranslation();
  return reason ? <Notice tone="danger" message={t('treasury.voidedBecause', {reason})} /> : null;
}
