import JobDetailScreen from '../../screens/jobs/detail/JobDetailScreen';
import ReassignJobScreen from '../../screens/jobs/drivers/ReassignJobScreen';
import JobFormScreen from '../../screens/jobs/form/JobFormScreen';
import JobSearchScreen from '../../screens/jobs/list/JobSearchScreen';
import DeliveryCompleteScreen from '../../screens/jobs/steps/DeliveryCompleteScreen';
import JobRouteScreen from '../../screens/map/JobRouteScreen';
import AddProofScreen from '../../screens/proofs/AddProofScreen';
import ProofScreen from '../../screens/proofs/ProofScreen';
import UnsentItemsScreen from '../../screens/queue/UnsentItemsScreen';
import LocationAccessScreen from '../../screens/tracking/LocationAccessScreen';

export const JOB_ROUTES = [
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
];
