import { createNativeStackNavigator } from '@react-navigation/native-stack';
import JobCancelledSheet from '../components/queue/JobCancelledSheet';
import JobDetailScreen from '../screens/jobs/detail/JobDetailScreen';
import JobRouteScreen from '../screens/map/JobRouteScreen';
import AddProofScreen from '../screens/proofs/AddProofScreen';
import ProofScreen from '../screens/proofs/ProofScreen';
import UnsentItemsScreen from '../screens/queue/UnsentItemsScreen';
import LocationAccessScreen from '../screens/tracking/LocationAccessScreen';
import RoleTabs from './RoleTabs';
import { useCaptureRecovery } from './useCaptureRecovery';
import { useLocationExplanation } from './useLocationExplanation';

const Stack = createNativeStackNavigator();

// Forms are pushed, not presented as native modals: on iOS a modal would cover the toast.
const FORM_OPTIONS = { animation: 'slide_from_bottom' };

export default function MainStack() {
  useCaptureRecovery();
  useLocationExplanation();

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="JobRoute" component={JobRouteScreen} />
        <Stack.Screen name="Proof" component={ProofScreen} />
        <Stack.Screen name="UnsentItems" component={UnsentItemsScreen} />
        <Stack.Screen name="LocationAccess" component={LocationAccessScreen} />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="AddProof" component={AddProofScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <JobCancelledSheet />
    </>
  );
}
