import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {ActionBar, AppText, Button, MenuRow, Screen, useDialogs} from '../../components';
import {colors, spacing} from '../../constants/theme';
import {useMembership, useUser} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {useAppNavigation, useModules} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {LanguageRow} from './LanguageRow';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const {session} = useRuntime();
  const user = useUser();
  const membership = useMembership();
  const hasQueuedWrites = useQueuedWrites().length > 0;
  const entries = useModules()
    .flatMap(({settingsEntries = []}) => settingsEntries)
    .filter(entry => entry.isVisible(membership));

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
            {membership.role_name} · {membership.org_name}
          </AppText>
        </View>
        <LanguageRow />
        {entries.map(({screen, icon, titleKey}) => (
          <MenuRow
            key={screen}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
          />
        ))}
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
