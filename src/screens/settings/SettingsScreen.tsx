import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionBar, AppText, Button, Screen, useDialogs} from '../../components';
import {colors, spacing} from '../../constants/theme';
import {useMembership, useUser} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {MenuEntryRows} from '../../navigation/MenuEntryRows';
import {useModules} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {formatRoleName} from '../../utils/roles';
import {LanguageRow} from './LanguageRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {session} = useRuntime();
  const user = useUser();
  const membership = useMembership();
  const hasQueuedWrites = useQueuedWrites().length > 0;
  const entries = useModules().flatMap(({settingsEntries = []}) => settingsEntries);

  async function signOut() {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.signOut'),
      message: t(hasQueuedWrites ? 'settings.signOutPendingMessage' : 'settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollView>
        <View style={styles.profile}>
          <AppText variant="headline">{user.full_name}</AppText>
          <AppText color="textMuted">{user.email}</AppText>
          <AppText variant="label" color="primary">
            {formatRoleName(membership.role_name, membership.role_key)} · {membership.org_name}
          </AppText>
        </View>
        <LanguageRow />
        <MenuEntryRows entries={entries} />
      </ScrollView>
      <ActionBar>
        <Button
          variant="dangerOutline"
          icon="logout"
          label={t('settings.signOut')}
          onPress={signOut}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: {gap: spacing.xs, padding: spacing.gutter, backgroundColor: colors.surfaceTinted},
});
