import {useMembership} from '../hooks/useSession';
import {type MenuEntry, useModules} from './types';

export function useVisibleTiles(): MenuEntry[] {
  const membership = useMembership();
  return useModules()
    .flatMap(({tiles = []}) => tiles)
    .filter(tile => tile.isVisible(membership));
}
