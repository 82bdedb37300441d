import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../constants/theme';
import {describeError} from '../utils/i18n';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: {label: string; onPress(): unknown} | false;
}

export function EmptyState({icon, title, hint, action}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={36} color="primary" />
      </View>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textMuted" align="center">
          {hint}
        </AppText>
      )}
      {action && <Button variant="outline" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry(): unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      hint={describeError(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

export function LoadingState({message}: {message?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <AppText color="textMuted" align="center">
        {message ?? t('common.loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  iconCircle: {
    padding: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTinted,
  },
});
