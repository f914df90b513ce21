import ChatPhotoScreen from '../../screens/chat/ChatPhotoScreen';
import ChatScreen from '../../screens/chat/ChatScreen';
import IssuePhotoScreen from '../../screens/issues/IssuePhotoScreen';
import IssueScreen from '../../screens/issues/IssueScreen';
import ReportIssueScreen from '../../screens/issues/ReportIssueScreen';

export const COMMUNICATION_ROUTES = [
  { name: 'Chat', component: ChatScreen },
  { name: 'ChatPhoto', component: ChatPhotoScreen },
  { name: 'Issue', component: IssueScreen },
  { name: 'IssuePhoto', component: IssuePhotoScreen },
  { name: 'ReportIssue', component: ReportIssueScreen, isForm: true },
];
