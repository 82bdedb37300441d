import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Card, ProgressBar} from '../../components';

const steps = ['uploading', 'checking', 'saving'] as const;

export interface ImportProgressProps {
  step: (typeof steps)[number];
  /** The finished part of step, from 0 to 1. Only the upload reports it. */
  stepFraction?: number;
}

export function ImportProgress({step, stepFraction = 0}: ImportProgressProps): ReactElement {
  const {t} = useTranslation();
  const label = t(`spreadsheets.steps.${step}`);
  return (
    <Card>
      <AppText variant="strong">{label}</AppText>
      <ProgressBar label={label} fraction={(steps.indexOf(step) + stepFraction) / steps.length} />
    </Card>
  );
}
