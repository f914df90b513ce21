import ChatPhotoScreen from '../screens/chat/ChatPhotoScreen';
import ChatScreen from '../screens/chat/ChatScreen';
import AddDocumentScreen from '../screens/documents/AddDocumentScreen';
import DocumentLibraryScreen from '../screens/documents/DocumentLibraryScreen';
import DocumentScreen from '../screens/documents/DocumentScreen';
import EditDocumentScreen from '../screens/documents/EditDocumentScreen';
import VehicleDocumentsScreen from '../screens/documents/VehicleDocumentsScreen';
import IssuePhotoScreen from '../screens/issues/IssuePhotoScreen';
import IssueScreen from '../screens/issues/IssueScreen';
import ReportIssueScreen from '../screens/issues/ReportIssueScreen';
import JobDetailScreen from '../screens/jobs/detail/JobDetailScreen';
import ReassignJobScreen from '../screens/jobs/drivers/ReassignJobScreen';
import JobFormScreen from '../screens/jobs/form/JobFormScreen';
import JobSearchScreen from '../screens/jobs/list/JobSearchScreen';
import DeliveryCompleteScreen from '../screens/jobs/steps/DeliveryCompleteScreen';
import JobRouteScreen from '../screens/map/JobRouteScreen';
import OrderScreen from '../screens/orders/detail/OrderScreen';
import OrderFormScreen from '../screens/orders/form/OrderFormScreen';
import OrderListScreen from '../screens/orders/OrderListScreen';
import ExcludedLoadsScreen from '../screens/orders/statements/ExcludedLoadsScreen';
import StatementDraftScreen from '../screens/orders/statements/StatementDraftScreen';
import StatementLinesScreen from '../screens/orders/statements/StatementLinesScreen';
import StatementListScreen from '../screens/orders/statements/StatementListScreen';
import StatementScreen from '../screens/orders/statements/StatementScreen';
import MatchTicketsScreen from '../screens/orders/tickets/MatchTicketsScreen';
import DataDeletionScreen from '../screens/profile/DataDeletionScreen';
import PhoneCheckScreen from '../screens/profile/phoneCheck/PhoneCheckScreen';
import PrivacyScreen from '../screens/profile/PrivacyScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import AddProofScreen from '../screens/proofs/capture/AddProofScreen';
import ProofScreen from '../screens/proofs/review/ProofScreen';
import UnsentItemsScreen from '../screens/queue/UnsentItemsScreen';
import DeliveriesScreen from '../screens/reports/DeliveriesScreen';
import DeliveryGroupScreen from '../screens/reports/DeliveryGroupScreen';
import LocationAccessScreen from '../screens/tracking/LocationAccessScreen';
import EditUserScreen from '../screens/users/EditUserScreen';
import ImportDriversScreen from '../screens/users/import/ImportDriversScreen';
import InviteScreen from '../screens/users/InviteScreen';
import EditTransporterScreen from '../screens/users/transporters/EditTransporterScreen';
import TransporterListScreen from '../screens/users/transporters/TransporterListScreen';
import UserListScreen from '../screens/users/UserListScreen';
import UserScreen from '../screens/users/UserScreen';

/** The screens that open over the tabs. A stored form draft contains its route's `name`, so names are stable. */
export const ROUTES = [
  { name: 'JobDetail', component: JobDetailScreen },
  { name: 'DeliveryComplete', component: DeliveryCompleteScreen },
  { name: 'JobSearch', component: JobSearchScreen },
  { name: 'JobRoute', component: JobRouteScreen },
  { name: 'Proof', component: ProofScreen },
  { name: 'UnsentItems', component: UnsentItemsScreen },
  { name: 'LocationAccess', component: LocationAccessScreen },
  { name: 'AddProof', component: AddProofScreen, isForm: true },
  { name: 'JobForm', component: JobFormScreen, isForm: true },
  { name: 'ReassignJob', component: ReassignJobScreen, isForm: true },

  { name: 'Chat', component: ChatScreen },
  { name: 'ChatPhoto', component: ChatPhotoScreen },
  { name: 'Issue', component: IssueScreen },
  { name: 'IssuePhoto', component: IssuePhotoScreen },
  { name: 'ReportIssue', component: ReportIssueScreen, isForm: true },

  { name: 'DocumentLibrary', component: DocumentLibraryScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'Deliveries', component: DeliveriesScreen },
  { name: 'DeliveryGroup', component: DeliveryGroupScreen },
  { name: 'VehicleDocuments', component: VehicleDocumentsScreen },
  { name: 'AddDocument', component: AddDocumentScreen, isForm: true },
  { name: 'EditDocument', component: EditDocumentScreen, isForm: true },

  { name: 'OrderList', component: OrderListScreen },
  { name: 'Order', component: OrderScreen },
  { name: 'StatementList', component: StatementListScreen },
  { name: 'StatementDraft', component: StatementDraftScreen },
  { name: 'Statement', component: StatementScreen },
  { name: 'StatementLines', component: StatementLinesScreen },
  { name: 'ExcludedLoads', component: ExcludedLoadsScreen },
  { name: 'OrderForm', component: OrderFormScreen, isForm: true },
  { name: 'MatchTickets', component: MatchTicketsScreen, isForm: true },

  { name: 'UserList', component: UserListScreen },
  { name: 'User', component: UserScreen },
  { name: 'StaffProfile', component: ProfileScreen },
  { name: 'PhoneCheck', component: PhoneCheckScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DataDeletion', component: DataDeletionScreen },
  { name: 'TransporterList', component: TransporterListScreen },
  { name: 'EditTransporter', component: EditTransporterScreen, isForm: true },
  { name: 'ImportDrivers', component: ImportDriversScreen, isForm: true },
  { name: 'Invite', component: InviteScreen, isForm: true },
  { name: 'EditUser', component: EditUserScreen, isForm: true },
];
