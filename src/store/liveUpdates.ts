import {invalidateEntities} from '../cache/queryCache';
import type {PushMessage} from '../services/push';
import type {Runtime} from './Runtime';
import type {Workspace} from './Workspace';

/** Keeps the workspace's queries and the user's permissions current. Returns the function that stops. */
export function startLiveUpdates(runtime: Runtime, {orgId, queryClient}: Workspace): () => void {
  const {connection, session} = runtime;
  const {push} = runtime.services;
  let isStopped = false;

  function updateRegistration() {
    const tokens = session.tokens.getTokens();
    if (tokens && connection.getState().isOnline) {
      push.register({access_token: tokens.accessToken, org_id: orgId});
    } else {
      push.unregister();
    }
  }

  /** Reloading the account renews an expired token, and stops this workspace if its access has ended. */
  async function handleRejection() {
    await session.refreshAccount();
    if (!isStopped) {
      updateRegistration();
    }
  }

  function handleMessage(message: PushMessage) {
    switch (message.type) {
      case 'ready':
        session.refreshAccount();
        queryClient.invalidateQueries();
        break;
      case 'changed':
        invalidateEntities(queryClient, message.entities ?? []);
        break;
      case 'access_changed':
        session.refreshAccount();
        break;
      case 'rejected':
        handleRejection();
        break;
    }
  }

  const stopFunctions = [push.onMessage(handleMessage), connection.subscribe(updateRegistration)];
  updateRegistration();

  return () => {
    isStopped = true;
    stopFunctions.forEach(stop => stop());
    push.unregister();
  };
}
