import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUnreadNotificationCount } from '../hooks/useNotifications';
import { useReviewCount } from '../hooks/useProofReview';
import { useIsDriver } from '../hooks/useSession';
import DriverDocumentsScreen from '../screens/documents/DriverDocumentsScreen';
import DriverJobsScreen from '../screens/jobs/list/DriverJobsScreen';
import StaffJobsScreen from '../screens/jobs/list/StaffJobsScreen';
import DriverMapScreen from '../screens/map/DriverMapScreen';
import StaffMapScreen from '../screens/map/StaffMapScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import OfficeScreen from '../screens/orders/office/OfficeScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import ReviewScreen from '../screens/proofs/review/ReviewScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const DRIVER_TABS = {
  Map: DriverMapScreen,
  Documents: DriverDocumentsScreen,
  Jobs: DriverJobsScreen,
  Alerts: NotificationsScreen,
  Profile: ProfileScreen,
};

const STAFF_TABS = {
  Map: StaffMapScreen,
  Review: ReviewScreen,
  Jobs: StaffJobsScreen,
  Alerts: NotificationsScreen,
  Office: OfficeScreen,
};

export default function RoleTabs() {
  const tabs = useIsDriver() ? DRIVER_TABS : STAFF_TABS;
  const badgeCounts = { Alerts: useUnreadNotificationCount(), Review: useReviewCount() };

  return (
    <Tabs.Navigator
      initialRouteName="Jobs"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(tabs).map(([name, component]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
