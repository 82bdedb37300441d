import {StackActions} from '@react-navigation/native';

import type {Entity} from '../api/types';
import {hasPermission, useMembership} from '../hooks/useSession';
import {useAppNavigation, useModules} from './types';

type RecordLink = (entity: Entity | undefined, id: string | undefined) => (() => void) | undefined;

/** Returns a function that gives the press handler opening a record, if the user may open it. */
export function useRecordLink(): RecordLink {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const modules = useModules();

  return (entity, id) => {
    const target =
      entity && modules.map(({recordScreens}) => recordScreens?.[entity]).find(Boolean);
    if (
      !id ||
      !target ||
      (target.permissions && !hasPermission(membership, ...target.permissions))
    ) {
      return undefined;
    }
    return () => navigation.dispatch(StackActions.push(target.screen, {id}));
  };
}
