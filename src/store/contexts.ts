import {type Context, createContext, useContext} from 'react';

import type {Schemas} from '../api/types';
import type {Services} from '../services/types';
import type {Runtime} from './Runtime';
import type {Workspace} from './Workspace';

/** The session as the signed-in screens see it. */
export interface ActiveSession {
  account: Schemas['Account'];
  membership: Schemas['Membership'];
  companyId?: string;
}

export const RuntimeContext = createContext<Runtime | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);
export const ActiveSessionContext = createContext<ActiveSession | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useActiveSession(): ActiveSession {
  return useRequiredContext(ActiveSessionContext, 'ActiveSessionContext');
}
