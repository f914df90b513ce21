import { openTab, pressButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { test } from './support/test.js';

const HINDI_PHONE = { locale: 'hi-IN' };

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null, HINDI_PHONE);
  await captureScreen(page, 'hindi-sign-in', 'कोड भेजें');
});

test('driver', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver, HINDI_PHONE);
  await captureScreen(page, 'hindi-jobs', 'इसके बाद');

  await openTab(page, 'नक्शा');
  await captureScreen(page, 'hindi-map', 'Maputo');

  await openTab(page, 'कागज़ात');
  await openTab(page, 'मेरे');
  await captureScreen(page, 'hindi-documents', 'मियाद खत्म');

  await openTab(page, 'सूचनाएँ');
  await captureScreen(page, 'hindi-alerts', 'आपके लिए नया काम');

  await openTab(page, 'प्रोफ़ाइल');
  await captureScreen(page, 'hindi-profile', 'भाषा');

  await openTab(page, 'काम');
  await pressButton(page, /अनलोडिंग की ओर/);
  await captureScreen(page, 'hindi-job-detail', 'रूट देखें');

  await pressButton(page, /^समस्या/);
  await captureScreen(page, 'hindi-report-issue', 'रिपोर्ट भेजें');
});

test('admin', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin, HINDI_PHONE);
  await captureScreen(page, 'hindi-jobs-staff', 'अनलोडिंग की ओर');

  await openTab(page, 'जाँच');
  await captureScreen(page, 'hindi-review', 'मंज़ूर');
});
