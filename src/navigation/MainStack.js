import { createNativeStackNavigator } from '@react-navigation/native-stack';
import JobCancelledSheet from '../components/queue/JobCancelledSheet';
import AddDocumentScreen from '../screens/documents/AddDocumentScreen';
import DocumentLibraryScreen from '../screens/documents/DocumentLibraryScreen';
import DocumentScreen from '../screens/documents/DocumentScreen';
import ChatPhotoScreen from '../screens/chat/ChatPhotoScreen';
import ChatScreen from '../screens/chat/ChatScreen';
import IssuePhotoScreen from '../screens/issues/IssuePhotoScreen';
import IssueScreen from '../screens/issues/IssueScreen';
import ReportIssueScreen from '../screens/issues/ReportIssueScreen';
import JobDetailScreen from '../screens/jobs/detail/JobDetailScreen';
import ReassignJobScreen from '../screens/jobs/drivers/ReassignJobScreen';
import JobFormScreen from '../screens/jobs/form/JobFormScreen';
import JobSearchScreen from '../screens/jobs/list/JobSearchScreen';
import DeliveryCompleteScreen from '../screens/jobs/steps/DeliveryCompleteScreen';
import JobRouteScreen from '../screens/map/JobRouteScreen';
import EditPersonScreen from '../screens/people/EditPersonScreen';
import InviteScreen from '../screens/people/InviteScreen';
import PeopleScreen from '../screens/people/PeopleScreen';
import PersonScreen from '../screens/people/PersonScreen';
import DataDeletionScreen from '../screens/profile/DataDeletionScreen';
import PrivacyScreen from '../screens/profile/PrivacyScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import AddProofScreen from '../screens/proofs/AddProofScreen';
import ProofScreen from '../screens/proofs/ProofScreen';
import UnsentItemsScreen from '../screens/queue/UnsentItemsScreen';
import DeliveriesScreen from '../screens/reports/DeliveriesScreen';
import DeliveryGroupScreen from '../screens/reports/DeliveryGroupScreen';
import LocationAccessScreen from '../screens/tracking/LocationAccessScreen';
import RoleTabs from './RoleTabs';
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
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="DeliveryComplete" component={DeliveryCompleteScreen} />
        <Stack.Screen name="JobSearch" component={JobSearchScreen} />
        <Stack.Screen name="JobRoute" component={JobRouteScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="ChatPhoto" component={ChatPhotoScreen} />
        <Stack.Screen name="Proof" component={ProofScreen} />
        <Stack.Screen name="Issue" component={IssueScreen} />
        <Stack.Screen name="IssuePhoto" component={IssuePhotoScreen} />
        <Stack.Screen name="UnsentItems" component={UnsentItemsScreen} />
        <Stack.Screen name="LocationAccess" component={LocationAccessScreen} />
        <Stack.Screen name="People" component={PeopleScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="DocumentLibrary" component={DocumentLibraryScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Deliveries" component={DeliveriesScreen} />
        <Stack.Screen name="DeliveryGroup" component={DeliveryGroupScreen} />
        <Stack.Screen name="StaffProfile" component={ProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="AddProof" component={AddProofScreen} />
          <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
          <Stack.Screen name="JobForm" component={JobFormScreen} />
          <Stack.Screen name="ReassignJob" component={ReassignJobScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="EditPerson" component={EditPersonScreen} />
          <Stack.Screen name="AddDocument" component={AddDocumentScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <JobCancelledSheet />
    </>
  );
}
