import {useStore} from 'zustand';

import type {Permission, Schemas} from '../api/types';
import {useActiveSession, useRuntime} from '../store/contexts';
import type {Preferences} from '../store/preferences';
import {getToday} from '../utils/dates';

type Membership = Schemas['Membership'];

export function useUser(): Schemas['AccountUser'] {
  return useActiveSession().account.user;
}

export function useMembership(): Membership {
  return useActiveSession().membership;
}

export function hasPermission(membership: Membership, ...permissions: Permission[]): boolean {
  return permissions.some(permission => membership.permissions.includes(permission));
}

/** Reports whether the user has any of permissions. */
export function useHasPermission(...permissions: Permission[]): boolean {
  return hasPermission(useMembership(), ...permissions);
}

/** Returns the company that lists are filtered by, or undefined for all of them. */
export function useActiveCompanyId(): string | undefined {
  return useActiveSession().companyId;
}

/** Returns the company that a new record starts with. */
export function useDefaultCompanyId(): string {
  const {companyId, membership} = useActiveSession();
  return companyId ?? membership.companies[0].id;
}

/** Returns a function that gives the legal name of one of the user's companies. */
export function useCompanyName(): (companyId: string) => string | undefined {
  const {companies} = useMembership();
  return companyId => companies.find(company => company.id === companyId)?.legal_name;
}

/** useCompanyName for list rows: it gives a name only while the list mixes companies. */
export function useCompanyTag(): (companyId: string) => string | undefined {
  const {companyId, membership} = useActiveSession();
  const getCompanyName = useCompanyName();
  return companyId === undefined && membership.companies.length > 1
    ? getCompanyName
    : () => undefined;
}

/** Returns today's date in the organization's time zone, as YYYY-MM-DD. */
export function useToday(): string {
  return getToday(useMembership().time_zone);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connection).isOnline;
}

export function usePreferences(): Preferences {
  return useStore(useRuntime().preferences);
}

/** useState for a filter that is remembered between launches. */
export function useStoredFilter<Value extends string>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const {preferences} = useRuntime();
  const value = useStore(preferences, state => state.filters[name]) as Value | undefined;
  return [
    value,
    next => preferences.setState(({filters}) => ({filters: {...filters, [name]: next}})),
  ];
}
