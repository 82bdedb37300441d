import type {AxiosRequestConfig, AxiosResponse} from 'axios';

import type {Tokens, TokenStore} from '../services/types';
import {ApiClient, type Transport} from './client';
import {ApiError, hasErrorCode} from './errors';
import type {Schemas} from './types';

/** Holds the session's tokens, adds them to requests and renews them. */
export class TokenManager {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  /** Increases when a session ends, so that its requests are never resent with the next user's token. */
  private sessionGeneration = 0;

  constructor(
    private readonly transport: Transport,
    private readonly tokenStore: TokenStore,
    private readonly onSessionExpired: () => Promise<void>,
  ) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async restoreTokens(): Promise<void> {
    // A keystore that can no longer decrypt its entry, as after a device restore, means signed out.
    this.tokens = await this.tokenStore.loadTokens().catch(() => null);
  }

  async storeTokens(issued: Schemas['Tokens']): Promise<void> {
    this.tokens = {accessToken: issued.access_token, refreshToken: issued.refresh_token};
    await this.tokenStore.saveTokens(this.tokens);
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    this.sessionGeneration++;
    await this.tokenStore.clearTokens();
  }

  /** A Transport that renews an expired access token and then sends the request once more. */
  async sendAuthorized(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const {tokens: usedTokens, sessionGeneration} = this;
    try {
      return await this.sendWithToken(config);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) {
        throw error;
      }
      if (this.tokens === usedTokens) {
        await this.refreshTokens();
      }
      if (this.sessionGeneration !== sessionGeneration) {
        throw error;
      }
      return this.sendWithToken(config);
    }
  }

  /** Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.requestNewTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestNewTokens(): Promise<void> {
    const usedTokens = this.requireTokens();
    try {
      const issued = await new ApiClient(this.transport).post('/auth/refresh', {
        body: {refresh_token: usedTokens.refreshToken},
      });
      if (this.tokens === usedTokens) {
        await this.storeTokens(issued);
      }
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token') && this.tokens === usedTokens) {
        await this.onSessionExpired();
      }
      throw error;
    }
  }

  private sendWithToken(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const Authorization = `Bearer ${this.requireTokens().accessToken}`;
    return this.transport({...config, headers: {...config.headers, Authorization}});
  }

  private requireTokens(): Tokens {
    if (!this.tokens) {
      throw new ApiError(401, {code: 'invalid_token'});
    }
    return this.tokens;
  }
}
