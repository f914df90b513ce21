import { act, screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders';
import { ORDER_ROUTE_ROWS } from '../../../test/orderFixtures';
import { renderApp } from '../../../test/renderApp';
import {
  createPopulatedRuntime,
  DELIVERED_JOB,
  DOCUMENT,
  ISSUE,
  JOB,
  LISTED_USER,
  MESSAGE,
  NOTIFICATION,
  PROOF,
} from '../../../test/routeFixtures';
import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';

const { t } = i18n;
const SIGNED_OUT = [null];
const DRIVER = ['driver'];
const STAFF = ['transporter', 'admin'];
const EVERY_ROLE = [...DRIVER, ...STAFF];
const PERIOD = { startDate: '2027-01-01', endDate: '2027-01-08' };
const jobId = JOB.id;

// A row is [route name, roles, expected text, params].
const ROOT_ROWS = [
  ['SignIn', SIGNED_OUT, t('auth.phone.title')],
  ['VerifyCode', SIGNED_OUT, t('auth.code.title'), { phone: LISTED_USER.phone }],
  ['Tabs', EVERY_ROLE, t('tabs.Alerts')],
  ['JobDetail', EVERY_ROLE, JOB.offloading.name, { jobId }],
  ['DeliveryComplete', DRIVER, t('delivery.summary'), { jobId: DELIVERED_JOB.id }],
  ['JobSearch', STAFF, t('dispatch.search.title')],
  ['JobRoute', EVERY_ROLE, t('map.route.estimate'), { jobId }],
  ['Chat', EVERY_ROLE, MESSAGE.text, { jobId }],
  ['ChatPhoto', EVERY_ROLE, MESSAGE.senderName, { jobId, messageId: MESSAGE.id }],
  ['Proof', EVERY_ROLE, /34\.18/, { jobId, proofId: PROOF.id }],
  ['Issue', EVERY_ROLE, t('issues.category.breakdown'), { jobId, issueId: ISSUE.id }],
  [
    'IssuePhoto',
    EVERY_ROLE,
    t('issues.photoTitle'),
    { jobId, issueId: ISSUE.id, photoId: ISSUE.photoKeys[0] },
  ],
  ['UnsentItems', EVERY_ROLE, t('queue.empty.title')],
  ['LocationAccess', DRIVER, t('tracking.facts.scope.title')],
  ['UserList', STAFF, LISTED_USER.name],
  ['User', STAFF, LISTED_USER.name, { userId: LISTED_USER.id }],
  ['DocumentLibrary', STAFF, DOCUMENT.title],
  ['Document', EVERY_ROLE, DOCUMENT.title, { documentId: DOCUMENT.id }],
  ['Deliveries', STAFF, t('reports.empty.title')],
  ['DeliveryGroup', STAFF, DELIVERED_JOB.ref, { period: PERIOD, group: 'shortfall' }],
  ...ORDER_ROUTE_ROWS,
  ['StaffProfile', STAFF, t('profile.signOut.action')],
  ['PhoneCheck', EVERY_ROLE, t('phoneCheck.storage.title')],
  ['Privacy', EVERY_ROLE, t('privacy.work.title')],
  ['DataDeletion', EVERY_ROLE, t('deletion.removedTitle')],
  ['AddProof', EVERY_ROLE, t('proofs.form.prompt'), { jobId }],
  ['ReportIssue', DRIVER, t('issues.form.category'), { jobId }],
  ['JobForm', STAFF, t('dispatch.form.route')],
  ['ReassignJob', STAFF, LISTED_USER.name, { jobId }],
  ['Invite', STAFF, t('users.invite.codeHint')],
  ['EditUser', STAFF, t('users.edit.submit'), { userId: LISTED_USER.id }],
  ['AddDocument', STAFF, t('documents.form.prompt')],
  ['EditDocument', STAFF, t('documents.edit'), { documentId: DOCUMENT.id }],
  ['VehicleDocuments', STAFF, t('documents.vehicle.empty'), { vehicleReg: JOB.vehicleReg }],
  ['TransporterList', ['admin'], t('transporters.empty.title')],
  [
    'EditTransporter',
    ['admin'],
    t('transporters.edit'),
    { transporter: { name: 'Karoo', registrationNo: '' } },
  ],
  ['ImportDrivers', STAFF, t('driverImport.intro.title')],
];
const TAB_ROWS = [
  ['Map', DRIVER, t('map.route.estimate')],
  ['Map', STAFF, t('map.vehicles.filter.all', { count: 1 })],
  ['Documents', DRIVER, DOCUMENT.title],
  ['Review', STAFF, new RegExp(JOB.ref)],
  ['Jobs', EVERY_ROLE, JOB.ref],
  ['Alerts', EVERY_ROLE, NOTIFICATION.title],
  ['Profile', DRIVER, t('profile.signOut.action')],
  ['Office', STAFF, t('office.openOrders')],
];
const JOB_FORM_ROWS = [
  ['JobFields', STAFF, JOB.loading.name],
  ['SiteSearch', STAFF, JOB.loading.address, { siteField: 'loading' }],
  ['SiteForm', STAFF, t('dispatch.site.window'), { siteField: 'loading' }],
  ['DriverSelection', STAFF, LISTED_USER.name, { canSelectMany: true }],
];

/** One case for each row and role. `parentRoute` is the route of a nested navigator. */
function buildCases(rows, parentRoute) {
  return rows.flatMap(([name, roles, expectedText, params]) => {
    const route = parentRoute
      ? { name: parentRoute.name, params: { ...parentRoute.params, screen: name, params } }
      : { name, params };
    return roles.map((role) => ({ name, role, route, expectedText }));
  });
}

const CASES = [
  ...buildCases(ROOT_ROWS),
  ...buildCases(TAB_ROWS, { name: 'Tabs' }),
  ...buildCases(JOB_FORM_ROWS, { name: 'JobForm', params: { repeatJobId: jobId } }),
];

function renderRoute(role, route) {
  return renderApp({ runtime: createPopulatedRuntime(), user: role && buildUser({ role }), route });
}

/** A browser shows a string that is outside a Text. A phone reports an error. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

function listRouteNames({ routeNames, routes }) {
  return [...routeNames, ...routes.flatMap(({ state }) => (state ? listRouteNames(state) : []))];
}

test.each(CASES)('renders $name for role $role', async ({ role, route, expectedText }) => {
  await renderRoute(role, route);

  await screen.findAllByText(expectedText);
  // Lets the work that the screen starts on mount, such as a location request, settle.
  await act(async () => {});
  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
});

test.each([
  [null, 'SignIn'],
  ['driver', 'Tabs'],
  ['admin', 'JobForm'],
])('has a row for each route of the navigators that role %s mounts at %s', async (role, routeName) => {
  await renderRoute(role, { name: routeName });

  const testedNames = CASES.map(({ name }) => name);
  const untestedNames = listRouteNames(navigationRef.getRootState()).filter(
    (name) => !testedNames.includes(name),
  );
  expect(untestedNames).toEqual([]);
});
