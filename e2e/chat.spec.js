import { startServer } from '../server/src/server.js';
import { createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import {
  fillField,
  getButton,
  getVisibleText,
  openJob,
  PHOTO_FILE,
  pickFile,
  pressButton,
} from './support/actions.js';
import { addChatMessage, getMessageList, openChat, sendChatMessage } from './support/chatActions.js';
import { createPhoneContext, PREVIEW_ORIGIN } from './support/phone.js';
import { expect, test as flowTest } from './support/test.js';

const test = flowTest.extend({
  /** A second server on the same database. `restart(runDuringOutage)` stops it and starts it on the same port. */
  async restartableServer({ server }, provide) {
    const { config, logger, clock, smsGateway } = server.dependencies;
    const startOnPort = (port) => startServer({ config: { ...config, port }, logger, clock, smsGateway });
    let instance = await startOnPort(0);
    const { url } = instance;

    await provide({
      url,
      async restart(runDuringOutage) {
        await instance.stop();
        await runDuringOutage();
        instance = await startOnPort(Number(new URL(url).port));
      },
    });
    await instance.stop();
  },
});

async function openChatOnTwoPhones(server, openApp) {
  const { driver, transporter, job } = await createJobFixture(server);
  const [driverPage, staffPage] = await Promise.all([openApp(driver), openApp(transporter)]);
  await Promise.all([openChat(driverPage, job), openChat(staffPage, job)]);
  return { driverPage, staffPage, job };
}

test('the driver sees a read receipt once the transporter has seen the message', async ({
  server,
  openApp,
}) => {
  const { driverPage, staffPage } = await openChatOnTwoPhones(server, openApp);
  await expect(getVisibleText(staffPage, 'No messages yet')).toBeVisible();

  await sendChatMessage(driverPage, 'At Gate 3 now.');

  await expect(getVisibleText(getMessageList(staffPage), 'At Gate 3 now.')).toBeVisible();
  await expect(getVisibleText(driverPage, 'Read')).toBeVisible();
});

test('a message counts as unread until its chat is opened', async ({ server, openApp }) => {
  const { driver, transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);

  await addChatMessage(driver, job, 'In the queue');
  await expect(page.getByRole('img', { name: '1 unread message' })).toBeVisible();
  await openJob(page, job);
  await pressButton(page, 'Chat, 1 unread');
  await expect.poll(async () => (await fetchJob(transporter, job)).unreadMessageCount).toBe(0);
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Chat')).toBeVisible();
});

test('a message written offline is delivered once after a restart and a reconnect', async ({
  server,
  openApp,
}) => {
  const { driverPage, staffPage, job } = await openChatOnTwoPhones(server, openApp);
  await driverPage.context().setOffline(true);
  await sendChatMessage(driverPage, 'No signal at the mine');
  await expect(getVisibleText(driverPage, 'Queued')).toBeVisible();

  await driverPage.reload();
  await driverPage.context().setOffline(false);
  await openChat(driverPage, job);

  await expect(getVisibleText(driverPage, 'Read')).toBeVisible();
  await expect(getVisibleText(getMessageList(staffPage), 'No signal at the mine')).toHaveCount(1);
});

test('a photo reaches the transporter, who opens it in the viewer', async ({ server, openApp }) => {
  const { driverPage, staffPage } = await openChatOnTwoPhones(server, openApp);

  await pressButton(driverPage, 'Add a photo');
  await pickFile(driverPage, 'Take photo', PHOTO_FILE);
  await pressButton(driverPage, 'Send message');
  await pressButton(staffPage, 'Photo');

  await expect(staffPage.getByRole('img', { name: 'Photo', exact: true }).first()).toBeVisible();
});

test('a draft survives a restart of the app', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server);
  const page = await openApp(driver);
  await openChat(page, job);
  await fillField(page, 'Message', 'Six trucks ahe');

  await page.reload();
  await openChat(page, job);

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Six trucks ahe');
});

test.describe('when the server restarts during a chat', () => {
  let context;
  test.afterEach(() => context.close());

  async function openChatOnServer(browser, { url }, { driver, job }) {
    context = await createPhoneContext(browser, url, driver);
    const page = await context.newPage();
    await page.goto(PREVIEW_ORIGIN);
    await openChat(page, job);
    await sendChatMessage(page, 'Before the outage');
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
    return page;
  }

  test('missed messages appear once', async ({ browser, server, restartableServer }) => {
    const { driver, transporter, job } = await createJobFixture(server);
    const page = await openChatOnServer(browser, restartableServer, { driver, job });

    await restartableServer.restart(() => addChatMessage(transporter, job, 'During the outage'));
    await addChatMessage(transporter, job, 'After the outage');

    await expect(getMessageList(page).getByText('the outage')).toHaveText([
      'After the outage',
      'During the outage',
      'Before the outage',
    ]);
  });

  test('the room is rejoined', async ({ browser, server, restartableServer, openApp }) => {
    const { driver, transporter, job } = await createJobFixture(server);
    const driverPage = await openChatOnServer(browser, restartableServer, { driver, job });
    await restartableServer.restart(() => addChatMessage(transporter, job, 'During the outage'));
    await expect(getVisibleText(driverPage, 'During the outage')).toBeVisible();

    // Another user's read receipt is published only to the room.
    await openChat(await openApp(transporter), job);

    await expect(getVisibleText(driverPage, 'Read')).toBeVisible();
  });
});
