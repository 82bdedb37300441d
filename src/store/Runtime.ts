import {createStore} from 'zustand';

import {createHttpTransport} from '../api/client';
import {ApiError} from '../api/errors';
import {migrateDatabase} from '../database/migrations';
import type {Services} from '../services/types';
import {setLanguage} from '../utils/i18n';
import {setDeviceLocale} from '../utils/locale';
import {createPersistedStore, type PersistedStore, type Preferences} from './preferences';
import {Session} from './Session';

/** The state of one running app, whoever is signed in. */
export class Runtime {
  readonly connection = createStore(() => ({isOnline: true}));
  readonly preferences: PersistedStore<Preferences>;
  readonly session: Session;

  constructor(readonly services: Services) {
    const sendRequest = createHttpTransport(services.apiUrl);
    this.preferences = createPersistedStore<Preferences>(services.preferences, 'preferences', {
      filters: {},
    });
    this.session = new Session(services, config =>
      this.connection.getState().isOnline
        ? sendRequest(config)
        : Promise.reject(new ApiError(0, {code: 'offline'})),
    );
  }

  /** Loads what the phone has stored. It needs no connection. */
  async restoreState(): Promise<void> {
    setDeviceLocale(this.services.locale);
    await this.preferences.persist.rehydrate();
    await setLanguage(this.preferences.getState().language);
    await migrateDatabase(this.services.database);
    await this.session.restoreSession();
  }

  /** Follows the device's connectivity. Returns the function that stops. */
  watchConnection(): () => void {
    return this.services.connectivity.subscribe(isOnline => {
      if (isOnline !== this.connection.getState().isOnline) {
        this.connection.setState({isOnline});
      }
    });
  }
}
