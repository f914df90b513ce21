import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from './builders';
import { createTestRuntime } from './createTestRuntime';
import { renderApp } from './renderApp';

/** Renders the app for a staff user. `responses` maps a route, such as "GET /users", to its response body. */
export function renderStaffApp({ role = 'transporter', responses = {}, ...options }) {
  const runtime = createTestRuntime();
  for (const [route, data] of Object.entries(responses)) runtime.server.setData(route, data);
  return renderApp({ runtime, user: buildUser({ role, name: 'Lerato Mokoena' }), ...options });
}

/** Presses a control that is not a button, such as a radio or a checkbox. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
