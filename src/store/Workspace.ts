import {AppState} from 'react-native';

import type {ApiClient} from '../api/client';
import {createQueryClient, persistQueries} from '../cache/queryCache';
import type {QueuedWrite} from '../cache/queuedWrite';
import {QueueStore} from '../cache/QueueStore';
import {ReferenceStore} from '../cache/ReferenceStore';
import {buildScopeKey} from '../cache/scope';
import {SyncQueue} from '../cache/SyncQueue';
import {startLiveUpdates} from './liveUpdates';
import type {Runtime} from './Runtime';
import {findMembership, getAccessFingerprint, type SessionState} from './Session';

/** The client, caches and sync queue of one user in one organization. */
export class Workspace {
  readonly queryClient = createQueryClient();
  readonly scopeKey: string;
  readonly api: ApiClient;
  readonly referenceStore: ReferenceStore;
  readonly syncQueue: SyncQueue;

  constructor(
    private readonly runtime: Runtime,
    userId: string,
    readonly orgId: string,
  ) {
    const {database, fileStorage} = runtime.services;
    const userApi = runtime.session.createUserApi(userId);

    this.scopeKey = buildScopeKey(userId, orgId);
    this.api = userApi.withOrganization(orgId);
    this.referenceStore = new ReferenceStore(database, this.api, this.scopeKey);
    this.syncQueue = new SyncQueue(
      new QueueStore(database, fileStorage, userId),
      userApi,
      fileStorage,
      write => this.applyAcceptedWrite(write),
      () => runtime.connection.getState().isOnline,
    );
  }

  /** Starts persistence and synchronization. Returns the function that stops them. */
  start(): () => void {
    const {connection, services, session} = this.runtime;
    const foregroundListener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        this.synchronize();
      }
    });
    const stopFunctions = [
      persistQueries(this.queryClient, services.database, this.scopeKey),
      connection.subscribe(() => this.synchronize()),
      session.state.subscribe((state, previous) => this.resetIfAccessChanged(state, previous)),
      startLiveUpdates(this.runtime, this),
    ];
    this.syncQueue.start();
    session.refreshAccount();

    return () => {
      foregroundListener.remove();
      stopFunctions.forEach(stop => stop());
      this.syncQueue.stop();
      this.referenceStore.discardPendingSyncs();
      this.queryClient.clear();
    };
  }

  /** removedItem is deleted at once, because the synchronization that follows may be slow or fail. */
  private async applyAcceptedWrite({removedItem}: QueuedWrite): Promise<void> {
    if (removedItem) {
      await this.referenceStore.deleteItem(removedItem.kind, removedItem.id);
      await this.queryClient.invalidateQueries({queryKey: ['reference', removedItem.kind]});
    }
    this.queryClient.invalidateQueries();
  }

  private synchronize(): void {
    this.runtime.session.refreshAccount();
    this.syncQueue.replayWrites();
    this.queryClient.invalidateQueries();
  }

  private resetIfAccessChanged(state: SessionState, previous: SessionState): void {
    const getFingerprint = ({account}: SessionState) =>
      getAccessFingerprint(findMembership(account, this.orgId));
    if (getFingerprint(state) !== getFingerprint(previous)) {
      this.referenceStore.discardPendingSyncs();
      this.queryClient.resetQueries();
    }
  }
}
