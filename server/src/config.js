import { existsSync } from 'node:fs';
import path from 'node:path';
import { cleanEnv, EnvError, host, makeValidator, str } from 'envalid';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/haulnote';
const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65535;

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new EnvError(`Expected ${MIN_SECRET_LENGTH} characters or more, received ${value.length}`);
  }
  return value;
});

const commaSeparatedList = makeValidator((value) => value.split(/[\s,]+/).filter(Boolean));

function makeIntegerValidator(minimum, maximum = Number.MAX_SAFE_INTEGER) {
  return makeValidator((value) => {
    if (!/^\d+$/.test(value) || value < minimum || value > maximum) {
      throw new EnvError(`Expected an integer from ${minimum} to ${maximum}, received "${value}"`);
    }
    return Number(value);
  });
}

// With port 0, the operating system chooses a free port.
const port = makeIntegerValidator(0, MAX_PORT);
const nonNegativeInteger = makeIntegerValidator(0);
const positiveInteger = makeIntegerValidator(1);

// envalid's own `url` validator prints an invalid value, and with it the password.
const postgresUrl = makeValidator((value) => {
  if (!/^postgres(ql)?:$/.test(URL.parse(value)?.protocol)) throw new EnvError('Expected a postgres:// URL');
  return value;
});

// `fetch` refuses a URL with a user name or password, in an error that quotes the whole URL.
const httpUrl = makeValidator((value) => {
  const url = URL.parse(value);
  if (!/^https?:$/.test(url?.protocol) || url.username || url.password) {
    throw new EnvError('Expected an http:// or https:// URL without "user:password@"');
  }
  return value;
});

/** Reads `.env` in the working directory, if there is one. Variables that are already set take precedence. */
export function loadEnvironmentFile() {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Validates the settings. When one is missing or invalid, prints its name and exits. */
export function readConfig(environment) {
  const settings = cleanEnv(environment, {
    DATABASE_URL: postgresUrl(),
    AUTH_SECRET: secret(),
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 4000 }),
    METRICS_PORT: port({ default: undefined }),
    MEDIA_DIRECTORY: str({ default: 'media' }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    ROUTE_PROVIDER_URL: httpUrl({ default: undefined }),
    APP_DOWNLOAD_URL: httpUrl({ default: undefined }),
    POSITION_RETENTION_DAYS: positiveInteger({ default: undefined }),
    TRUST_PROXY: nonNegativeInteger({ default: 0 }),
    CORS_ORIGINS: commaSeparatedList({ default: [] }),
    USER_REQUESTS_PER_MINUTE: positiveInteger({ default: 6000 }),
    SIGN_IN_FAILURES_PER_MINUTE: positiveInteger({ default: 300 }),
  });

  return {
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    logLevel: settings.LOG_LEVEL,
    routeProviderUrl: settings.ROUTE_PROVIDER_URL,
    appDownloadUrl: settings.APP_DOWNLOAD_URL,
    positionRetentionDays: settings.POSITION_RETENTION_DAYS,
    trustedProxyCount: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
    userRequestsPerMinute: settings.USER_REQUESTS_PER_MINUTE,
    signInFailuresPerMinute: settings.SIGN_IN_FAILURES_PER_MINUTE,
  };
}

export function readSmsGatewayUrl(environment) {
  return cleanEnv(environment, { SMS_GATEWAY_URL: httpUrl() }).SMS_GATEWAY_URL;
}

/** The database address for scripts, development and tests. The production server has no default. */
export function readDatabaseUrl(environment) {
  return cleanEnv(environment, { DATABASE_URL: postgresUrl({ default: DEFAULT_DATABASE_URL }) }).DATABASE_URL;
}
