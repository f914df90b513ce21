import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import StaleDataNotice from '../../../components/StaleDataNotice';
import TitleBar from '../../../components/TitleBar';
import { Avatar, Notice, Skeleton, SkeletonGroup, Touchable } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import { getErrorText } from '../../../utils/errors';
import UsualStopsRow from '../../map/stops/UsualStopsRow';
import MatchTicketsRow from '../tickets/MatchTicketsRow';
import { useOfficeSummary } from '../useOrders';
import OfficeTiles from './OfficeTiles';
import OpenOrdersCard from './OpenOrdersCard';
import TodayCard from './TodayCard';

function OfficeFigures({ query }) {
  const { t } = useTranslation();
  const { data: summary, error, refetch } = query;

  if (!summary && error) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        text={getErrorText(error)}
        action={{ label: t('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  if (!summary) {
    return (
      <SkeletonGroup>
        <Skeleton height={104} />
        <Skeleton height={140} />
      </SkeletonGroup>
    );
  }
  return (
    <>
      <TodayCard summary={summary} />
      <OpenOrdersCard summary={summary} />
    </>
  );
}

export default function OfficeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useOfficeSummary();

  const profileButton = (
    <Touchable
      aria-label={t('tabs.Profile')}
      onPress={() => navigation.navigate('StaffProfile')}
      style={styles.avatar}
    >
      <Avatar name={user.name} />
    </Touchable>
  );

  return (
    <Screen header={<TitleBar title={t('tabs.Office')} actions={profileButton} />}>
      <ScrollBody onRefresh={query.refetch}>
        <StaleDataNotice query={query} />
        <OfficeFigures query={query} />
        <OfficeTiles summary={query.data} />
        {user.role === 'admin' && <MatchTicketsRow />}
        {user.role === 'admin' && <UsualStopsRow />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { padding: spacing.xxs },
});
