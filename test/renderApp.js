import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { buildUser } from './builders';
import { createTestRuntime, serveJobs, signInUser } from './createTestRuntime';

/**
 * Renders the whole app, signed in as `user` (a driver by default, null for nobody), and opens `route`.
 * Pass a `runtime` to prepare its server or adapters first.
 */
export async function renderApp({ runtime = createTestRuntime(), user = buildUser(), jobs, route } = {}) {
  if (jobs) serveJobs(runtime.server, jobs);
  await runtime.session.restoreSession();
  if (user) await signInUser(runtime, user);

  render(<App runtime={runtime} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.navigate(route.name, route.params));
  return runtime;
}

export function renderJobDetail(job, options) {
  return renderApp({ jobs: [job], route: { name: 'JobDetail', params: { jobId: job.id } }, ...options });
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
