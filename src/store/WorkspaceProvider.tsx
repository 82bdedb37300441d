import {QueryClientProvider} from '@tanstack/react-query';
import {type PropsWithChildren, type ReactElement, useLayoutEffect, useMemo, useState} from 'react';

import {type ActiveSession, ActiveSessionContext, useRuntime, WorkspaceContext} from './contexts';
import {Workspace} from './Workspace';

/** Give it a key that changes with the user and the organization. */
export function WorkspaceProvider({
  account,
  membership,
  companyId,
  children,
}: PropsWithChildren<ActiveSession>): ReactElement {
  const runtime = useRuntime();
  const [workspace] = useState(() => new Workspace(runtime, account.user.id, membership.org_id));
  const session = useMemo(
    () => ({account, membership, companyId}),
    [account, membership, companyId],
  );

  // A layout effect runs before the children subscribe to their queries.
  useLayoutEffect(() => workspace.start(), [workspace]);

  return (
    <ActiveSessionContext value={session}>
      <WorkspaceContext value={workspace}>
        <QueryClientProvider client={workspace.queryClient}>{children}</QueryClientProvider>
      </WorkspaceContext>
    </ActiveSessionContext>
  );
}
