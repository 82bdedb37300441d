import {ApiClient, type Transport} from '../api/client';
import {ApiError} from '../api/errors';
import {TokenManager} from '../api/TokenManager';
import type {Schemas} from '../api/types';
import {buildScopeKey, eraseCachedData} from '../cache/scope';
import type {Services} from '../services/types';
import {createPersistedStore, type PersistedStore} from './preferences';

export interface SessionState {
  account: Schemas['Account'] | null;
  orgId: string | null;
  /** Null shows every company of the membership. */
  companyId: string | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

const signedOutState: SessionState = {
  account: null,
  orgId: null,
  companyId: null,
  hasExpired: false,
};

export function findMembership(
  account: Schemas['Account'] | null,
  orgId: string | null,
): Schemas['Membership'] | undefined {
  return account?.memberships.find(membership => membership.org_id === orgId);
}

/** Returns a value that changes when what membership may see changes. */
export function getAccessFingerprint(membership?: Schemas['Membership']): string {
  return JSON.stringify([
    membership?.permissions,
    membership?.companies.map(({id}) => id),
    membership?.is_employee,
  ]);
}

/** Who is signed in, and their active organization and company. */
export class Session {
  readonly state: PersistedStore<SessionState>;
  readonly tokens: TokenManager;
  /** The client for routes that need no token. */
  readonly publicApi: ApiClient;
  private lastRefreshId = 0;
  private appliedRefreshId = 0;

  constructor(
    private readonly services: Services,
    transport: Transport,
  ) {
    this.state = createPersistedStore(services.preferences, 'session', signedOutState);
    this.tokens = new TokenManager(transport, services.tokenStore, () =>
      this.clearSession({hasExpired: true}),
    );
    this.publicApi = new ApiClient(transport);
  }

  /** Returns a client that acts only as userId, and reloads the permissions after a 403. */
  createUserApi(userId: string): ApiClient {
    return new ApiClient(async config => {
      if (this.state.getState().account?.user.id !== userId) {
        throw new ApiError(401, {code: 'invalid_token'});
      }
      try {
        return await this.tokens.sendAuthorized(config);
      } catch (error) {
        if (error instanceof ApiError && error.status === 403 && config.url !== '/session') {
          this.refreshAccount();
        }
        throw error;
      }
    });
  }

  async restoreSession(): Promise<void> {
    await Promise.all([this.state.persist.rehydrate(), this.tokens.restoreTokens()]);
    if (this.state.getState().account && !this.tokens.getTokens()) {
      await this.clearSession({hasExpired: true});
    }
  }

  async signIn(email: string, password: string): Promise<void> {
    const body = {email, password, device_name: this.services.deviceName};
    await this.startSession(await this.publicApi.post('/auth/login', {body}));
  }

  async startSession(login: Schemas['Login']): Promise<void> {
    await this.tokens.storeTokens(login);
    const {user, memberships} = login;
    this.state.setState({
      ...signedOutState,
      account: {user, memberships},
      orgId: memberships[0].org_id,
    });
  }

  async signOut(): Promise<void> {
    const refreshToken = this.tokens.getTokens()?.refreshToken;
    await this.clearSession({hasExpired: false});
    if (refreshToken) {
      // Offline, the server's session is left to expire; its tokens are already gone from the phone.
      await this.publicApi
        .post('/auth/logout', {body: {refresh_token: refreshToken}})
        .catch(() => undefined);
    }
  }

  /** Changing the organization needs a connection, because the server audits it. */
  async switchTo(orgId: string, companyId: string | null): Promise<void> {
    const {account, orgId: currentOrgId} = this.state.getState();
    if (account && orgId !== currentOrgId) {
      await this.createUserApi(account.user.id).post('/session/switch', {body: {org_id: orgId}});
      await this.refreshAccount();
    }
    this.state.setState({orgId, companyId});
  }

  /** Reloads the memberships. After a failure the stored ones stay in use. */
  async refreshAccount(): Promise<void> {
    const userId = this.state.getState().account?.user.id;
    if (!userId) {
      return;
    }
    const refreshId = ++this.lastRefreshId;
    const account = await this.createUserApi(userId)
      .get('/session', {})
      .catch(() => null);
    const isSuperseded = refreshId < this.appliedRefreshId;
    if (account && !isSuperseded && this.state.getState().account?.user.id === userId) {
      this.appliedRefreshId = refreshId;
      await this.applyAccount(account);
    }
  }

  private async applyAccount(account: Schemas['Account']): Promise<void> {
    const previous = this.state.getState();
    const membership = findMembership(account, previous.orgId) ?? account.memberships[0];
    if (!membership) {
      return this.clearSession({hasExpired: true});
    }

    // Erasure starts before the state changes, so that it precedes what the new state fetches.
    const erasures = (previous.account?.memberships ?? [])
      .filter(
        old =>
          getAccessFingerprint(old) !== getAccessFingerprint(findMembership(account, old.org_id)),
      )
      .map(old =>
        eraseCachedData(this.services.database, buildScopeKey(account.user.id, old.org_id)),
      );
    const company = membership.companies.find(({id}) => id === previous.companyId);
    this.state.setState({account, orgId: membership.org_id, companyId: company?.id ?? null});
    await Promise.all(erasures);
  }

  private async clearSession({hasExpired}: {hasExpired: boolean}): Promise<void> {
    this.state.setState({...signedOutState, hasExpired});
    await Promise.all([this.tokens.clearTokens(), eraseCachedData(this.services.database)]);
  }
}
