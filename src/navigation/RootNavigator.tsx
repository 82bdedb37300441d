import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {buildScopeKey} from '../cache/scope';
import {OverlayProvider} from '../components/dialogs/OverlayProvider';
import {colors} from '../constants/theme';
import {useRuntime} from '../store/contexts';
import {findMembership} from '../store/Session';
import {WorkspaceProvider} from '../store/WorkspaceProvider';
import {modules} from './modules';
import {SignedInStack} from './SignedInStack';
import {SignedOutStack} from './SignedOutStack';
import {ModulesContext} from './types';

const containerProps = {
  theme: {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, primary: colors.primary, background: colors.background},
  },
  documentTitle: {enabled: false},
};

export function RootNavigator(): ReactElement {
  const {account, orgId, companyId} = useStore(useRuntime().session.state);
  const membership = findMembership(account, orgId);

  if (!account || !membership) {
    return (
      <NavigationContainer {...containerProps}>
        <OverlayProvider>
          <SignedOutStack />
        </OverlayProvider>
      </NavigationContainer>
    );
  }
  return (
    <WorkspaceProvider
      key={buildScopeKey(account.user.id, membership.org_id)}
      account={account}
      membership={membership}
      companyId={companyId ?? undefined}>
      <ModulesContext value={modules}>
        <NavigationContainer {...containerProps}>
          <OverlayProvider>
            <SignedInStack />
          </OverlayProvider>
        </NavigationContainer>
      </ModulesContext>
    </WorkspaceProvider>
  );
}
