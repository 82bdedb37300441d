import {audit} from '../constants/strings/audit';
import {type ListQuery, useApiList} from './queries';
import type {Entity, QueryOf, Schemas} from './types';

export type AuditEvent = Schemas['AuditEvent'];

// The catalog's type requires one entry for each value of the API's enums.
export const allEntities = Object.keys(audit.es.entities) as Entity[];
export const allVerbs = Object.keys(audit.es.verbs) as Schemas['Verb'][];

export function useAuditEventList(query: QueryOf<'/audit-events'>): ListQuery<AuditEvent> {
  return useApiList('/audit-events', {query}, {entities: allEntities});
}

/** Lists everyone who can appear in the log, deactivated users included. */
export function useActorList(search: string): ListQuery<Schemas['Member']> {
  return useApiList('/members', {query: {search, include_inactive: true}}, {entities: ['user']});
}
