// The themed pull-to-refresh indicator. It shows for a pull only, never for a background refetch.
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColor } from './useColor';

export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const color = useColor('$progress');
  const backgroundColor = useColor('$surface');
  if (!onRefresh) return undefined;

  const refreshContent = () => {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={backgroundColor}
    />
  );
}
