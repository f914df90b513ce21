import { createNativeStackNavigator } from '@react-navigation/native-stack';
import JobCancelledSheet from '../components/queue/JobCancelledSheet';
import RoleTabs from './RoleTabs';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { COMMUNICATION_ROUTES } from './routes/communicationRoutes';
import { JOB_ROUTES } from './routes/jobRoutes';
import { OFFICE_ROUTES } from './routes/officeRoutes';
import { useCaptureRecovery } from './useCaptureRecovery';
import { useLocationExplanation } from './useLocationExplanation';
import { useNotificationPress } from './useNotificationPress';

const Stack = createNativeStackNavigator();

const ROUTES = [...JOB_ROUTES, ...COMMUNICATION_ROUTES, ...OFFICE_ROUTES, ...ACCOUNT_ROUTES];
// Forms are pushed, not presented as native modals: on iOS a modal would cover the toast.
const FORM_OPTIONS = { animation: 'slide_from_bottom' };

export default function MainStack() {
  useCaptureRecovery();
  useNotificationPress();
  useLocationExplanation();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {ROUTES.map(({ name, component, isForm }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isForm ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      <JobCancelledSheet />
    </>
  );
}
