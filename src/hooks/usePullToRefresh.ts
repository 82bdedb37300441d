import {useState} from 'react';

import {useWorkspace} from '../store/contexts';

/** Returns the props of a RefreshControl that reloads every query on screen, totals and counts included. */
export function usePullToRefresh(): {refreshing: boolean; onRefresh(): Promise<void>} {
  const {queryClient} = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return {refreshing: isRefreshing, onRefresh: refreshQueries};
}
