import {CommonActions} from '@react-navigation/native';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuRow} from '../components';
import {useMembership} from '../hooks/useSession';
import {type MenuEntry, useAppNavigation} from './types';

export type MenuRowEntry = MenuEntry & {subtitleKey?: ParseKeys};

/** One row for each of entries that the user may see. */
export function MenuEntryRows({entries}: {entries: MenuRowEntry[]}): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const membership = useMembership();

  return entries
    .filter(entry => entry.isVisible(membership))
    .map(({screen, icon, titleKey, subtitleKey}) => (
      <MenuRow
        key={screen}
        icon={icon}
        title={t(titleKey)}
        subtitle={subtitleKey && t(subtitleKey)}
        onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
      />
    ));
}
