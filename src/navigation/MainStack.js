import { createNativeStackNavigator } from '@react-navigation/native-stack';
import QueueNoticeSheet from '../screens/queue/QueueNoticeSheet';
import RoleTabs from './RoleTabs';
import { ROUTES } from './routes';
import { useCaptureRecovery } from './useCaptureRecovery';
import { useLocationExplanation } from './useLocationExplanation';
import { useNotificationPress } from './useNotificationPress';

const Stack = createNativeStackNavigator();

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
      <QueueNoticeSheet />
    </>
  );
}
