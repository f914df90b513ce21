import EditPersonScreen from '../../screens/people/EditPersonScreen';
import InviteScreen from '../../screens/people/InviteScreen';
import PeopleScreen from '../../screens/people/PeopleScreen';
import PersonScreen from '../../screens/people/PersonScreen';
import DataDeletionScreen from '../../screens/profile/DataDeletionScreen';
import PrivacyScreen from '../../screens/profile/PrivacyScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';

export const ACCOUNT_ROUTES = [
  { name: 'People', component: PeopleScreen },
  { name: 'Person', component: PersonScreen },
  { name: 'StaffProfile', component: ProfileScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DataDeletion', component: DataDeletionScreen },
  { name: 'Invite', component: InviteScreen, isForm: true },
  { name: 'EditPerson', component: EditPersonScreen, isForm: true },
];
