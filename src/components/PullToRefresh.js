import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** A RefreshControl that spins until `onRefresh` settles. On Android, ScrollView passes it `children` and `style`. */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.textMuted}
      {...props}
    />
  );
}
