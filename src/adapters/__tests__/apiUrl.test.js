import { getApiUrl } from '../apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function configureBuild({ isDevelopment, url = '' }) {
  jest.replaceProperty(global, '__DEV__', isDevelopment);
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: url });
}

afterEach(() => jest.restoreAllMocks());

test("a dev client defaults to Metro's host", () => {
  configureBuild({ isDevelopment: true });

  expect(getApiUrl()).toBe('http://192.168.1.20:4000');
});

test('a dev client accepts an http URL', () => {
  configureBuild({ isDevelopment: true, url: 'http://api.test:5000' });

  expect(getApiUrl()).toBe('http://api.test:5000');
});

test('normalises the configured URL', () => {
  configureBuild({ isDevelopment: false, url: ' https://api.test/ ' });

  expect(getApiUrl()).toBe('https://api.test');
});

test.each(['', 'http://api.test'])('a release build rejects "%s"', (url) => {
  configureBuild({ isDevelopment: false, url });

  expect(getApiUrl).toThrow('requires an https EXPO_PUBLIC_API_URL');
});
