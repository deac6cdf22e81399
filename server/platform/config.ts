/** Settings come from the environment and are checked once, before anything starts. */
import { isIP } from 'node:net';
import path from 'node:path';
import * as yup from 'yup';

export const IN_MEMORY = 'memory:';

function address(...protocols: string[]): yup.StringSchema<string | undefined> {
  return yup
    .string()
    .test(
      'url',
      `must be a URL that starts with ${protocols.join(' or ')}`,
      (value) =>
        value === undefined || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
    );
}

const NOT_A_PORT = 'must be a whole number from 0 to 65535';
const NOT_POSITIVE = 'must be a number above 0';
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const settingsSchema = yup.object({
  PORT: yup
    .number()
    .typeError(NOT_A_PORT)
    .integer(NOT_A_PORT)
    .min(0, NOT_A_PORT)
    .max(65535, NOT_A_PORT)
    .default(3000),
  HOST: yup.string().default('127.0.0.1'),
  DATA_DIR: yup.string().default('./data'),
  DATABASE_URL: address('postgres:', 'postgresql:', IN_MEMORY),
  AUTH_SECRET: yup.string().min(16, 'must have at least 16 characters'),
  PUBLIC_URL: address('http:', 'https:'),
  S3_URL: address('http:', 'https:').matches(
    /^(?!.*%(?![0-9a-f]{2}))https?:\/\/[^:@/]+:[^@/]+@[^/]+\/[^/?]/i,
    'must look like https://ACCESS_KEY:SECRET@host/bucket, with the secret percent-encoded',
  ),
  SMS_WEBHOOK_URL: address('http:', 'https:'),
  SMTP_URL: address('smtp:', 'smtps:'),
  MAIL_FROM: yup.string().email('must be an email address'),
  DELIVERY_TIMEOUT_MS: yup
    .number()
    .typeError(NOT_POSITIVE)
    .integer('must be a whole number')
    .positive(NOT_POSITIVE)
    .default(10_000),
  MAP_TILE_URL: yup
    .string()
    .matches(
      /^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
      'must be an http(s) URL that holds {z}, {x} and {y}',
    ),
  CONTACT_EMAIL: yup.string().email('must be an email address'),
  TRUST_PROXY: yup
    .string()
    .test(
      'proxies',
      'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
      (value) =>
        value === undefined ||
        value.split(',').every((range) => isIP(range.trim().replace(/\/\d{1,3}$/, '')) > 0),
    ),
  RATE_LIMIT_SCALE: yup.number().typeError(NOT_POSITIVE).positive(NOT_POSITIVE).default(1),
  LOG_LEVEL: yup
    .string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

export type Config = yup.InferType<typeof settingsSchema> & { demo: boolean };

/** A problem that the operator can fix: the command prints the message, and no stack. */
export class OperatorError extends Error {}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.keys(settingsSchema.fields).map((name) => [
    name,
    environment[name] || undefined,
  ]);
  try {
    const settings = settingsSchema.validateSync(Object.fromEntries(given), { abortEarly: false });
    return { ...settings, DATA_DIR: path.resolve(settings.DATA_DIR), demo: false };
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new OperatorError(
      error.inner.map((cause) => `${cause.path} ${cause.message}.`).join('\n'),
    );
  }
}

/** The demo keeps to its own folder, so that samples never reach a real site. */
export function readDemoConfig(environment: Record<string, string | undefined>): Config {
  const config = readConfig({
    ...environment,
    DATABASE_URL: undefined,
    S3_URL: undefined,
    AUTH_SECRET: undefined,
  });
  return { ...config, DATA_DIR: path.join(config.DATA_DIR, 'demo'), demo: true };
}
