import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { schedulePeriodicTask } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('defines the task synchronously, as a launch in the background requires', () => {
  schedulePeriodicTask(jest.fn());

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

test('registers the defined task with an interval in minutes', async () => {
  await schedulePeriodicTask(jest.fn());

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports success only after the work has finished', async () => {
  const events = [];
  await schedulePeriodicTask(() => new Promise(setImmediate).then(() => events.push('finished')));
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;

  events.push(await executeTask());

  expect(events).toEqual(['finished', BackgroundTask.BackgroundTaskResult.Success]);
});
