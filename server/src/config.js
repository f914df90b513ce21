import path from 'node:path';
import { cleanEnv, EnvError, host, makeValidator, num, port, str, url } from 'envalid';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/haulnote';
const MIN_SECRET_LENGTH = 32;

const secret = makeValidator((value) => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new EnvError(`Expected ${MIN_SECRET_LENGTH} characters or more, received ${value.length}`);
  }
  return value;
});

const commaSeparatedList = makeValidator((value) => value.split(/[\s,]+/).filter(Boolean));

/** Validates the settings. When one is missing or invalid, prints its name and exits. */
export function readConfig(environment) {
  const settings = cleanEnv(environment, {
    DATABASE_URL: url(),
    AUTH_SECRET: secret(),
    HOST: host({ default: '127.0.0.1' }),
    PORT: port({ default: 4000 }),
    MEDIA_DIRECTORY: str({ default: 'media' }),
    LOG_LEVEL: str({ default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent'] }),
    ROUTE_PROVIDER_URL: url({ default: undefined }),
    TRUST_PROXY: num({ default: 0 }),
    CORS_ORIGINS: commaSeparatedList({ default: [] }),
  });

  return {
    databaseUrl: settings.DATABASE_URL,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    logLevel: settings.LOG_LEVEL,
    routeProviderUrl: settings.ROUTE_PROVIDER_URL,
    trustedProxyCount: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS,
  };
}

export function readSmsGatewayUrl(environment) {
  return cleanEnv(environment, { SMS_GATEWAY_URL: url() }).SMS_GATEWAY_URL;
}

/** The database address for scripts, development and tests. The production server has no default. */
export function readDatabaseUrl(environment) {
  return cleanEnv(environment, { DATABASE_URL: url({ default: DEFAULT_DATABASE_URL }) }).DATABASE_URL;
}
