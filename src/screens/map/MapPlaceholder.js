import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TitleBar from '../../components/TitleBar';
import { ErrorState } from '../../components/ui';
import { useTheme } from '../../hooks/useTheme';
import MapCardSkeleton from './MapCardSkeleton';

/** The Map tab with no map to show: an `emptyState`, an `error`, or with neither a skeleton. */
export default function MapPlaceholder({ error, onRetry, emptyState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const content = emptyState ?? (error && <ErrorState error={error} onRetry={onRetry} />);

  return (
    <Screen header={<TitleBar title={t('tabs.Map')} />}>
      {content ? (
        <ScrollBody>{content}</ScrollBody>
      ) : (
        <View style={[styles.skeleton, { backgroundColor: colors.mapLand }]}>
          <MapCardSkeleton />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end' },
});
