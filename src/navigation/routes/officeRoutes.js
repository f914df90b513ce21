import AddDocumentScreen from '../../screens/documents/AddDocumentScreen';
import DocumentLibraryScreen from '../../screens/documents/DocumentLibraryScreen';
import DocumentScreen from '../../screens/documents/DocumentScreen';
import DeliveriesScreen from '../../screens/reports/DeliveriesScreen';
import DeliveryGroupScreen from '../../screens/reports/DeliveryGroupScreen';

export const OFFICE_ROUTES = [
  { name: 'DocumentLibrary', component: DocumentLibraryScreen },
  { name: 'Document', component: DocumentScreen },
  { name: 'Deliveries', component: DeliveriesScreen },
  { name: 'DeliveryGroup', component: DeliveryGroupScreen },
  { name: 'AddDocument', component: AddDocumentScreen, isForm: true },
];
