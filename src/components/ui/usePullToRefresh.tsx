import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { showProblem } from './toast';

export interface PullToRefresh {
  refreshing: boolean;
  refresh: () => void;
  control: ReactElement<RefreshControlProps>;
}

export function usePullToRefresh(work: () => Promise<unknown>): PullToRefresh {
  const { good, card } = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    if (!refreshing) {
      setRefreshing(true);
      work()
        .catch(showProblem)
        .finally(() => setRefreshing(false));
    }
  };
  return {
    refreshing,
    refresh,
    control: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={good}
        colors={[good]}
        progressBackgroundColor={card}
      />
    ),
  };
}
