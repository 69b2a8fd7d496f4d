import { z } from 'zod';
import { SetupError } from './errors';

export const IN_MEMORY = ':memory:';

const count = (fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number('set it to a whole number').int().min(1).default(fallback);

const httpUrl = (purpose: string): z.ZodURL =>
  z.url({ protocol: /^https?$/, error: `set it to the http(s) address ${purpose}` });

const databaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'set it to a PostgreSQL address, such as postgres://user:password@localhost/moving',
});

const PROVIDERS_HINT = 'set it to a JSON list of {"id", "name", "issuer", "clientId"}';
const providers = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue(PROVIDERS_HINT);
      return z.NEVER;
    }
  })
  .pipe(
    z.array(
      z.object(
        {
          id: z.string(PROVIDERS_HINT).min(1),
          name: z.string(PROVIDERS_HINT).min(1),
          issuer: httpUrl('of the issuer'),
          clientId: z.string(PROVIDERS_HINT).min(1),
          clientSecret: z.string('set it to the secret as a string').min(1).optional(),
          scope: z.string('set it to scopes parted by spaces').default('openid'),
        },
        PROVIDERS_HINT,
      ),
      PROVIDERS_HINT,
    ),
  );

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const trustedProxies = z.union(
  [
    z.string().regex(/^\d+$/).transform(Number),
    // Trusting every hop would let a client choose its own address, so `true` means one.
    z.stringbool().transform(Number),
    z
      .string()
      .transform((text) => text.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddress)),
  ],
  'set it to the number of proxies in front of the server, or to their addresses',
);

export const storageSettings = z.object({
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: databaseUrl.optional(),
});

/** Shown to users as written. */
const legalSettings = {
  BUSINESS_NAME: z.string().optional(),
  BUSINESS_REPRESENTATIVE: z.string().optional(),
  BUSINESS_REG_NO: z.string().optional(),
  BUSINESS_MAIL_ORDER_NO: z.string().optional(),
  BUSINESS_ADDRESS: z.string().optional(),
  BUSINESS_PHONE: z.string().optional(),
  BUSINESS_EMAIL: z.string().optional(),
  PRIVACY_OFFICER: z.string().optional(),
  TERMS_URL: httpUrl('of your terms of service').optional(),
  PRIVACY_URL: httpUrl('of your privacy policy').optional(),
};

const commonSettings = storageSettings.extend({
  ...legalSettings,
  PUBLIC_URL: httpUrl('at which users reach this server').optional(),
  PORT: z.coerce.number('set it to a port number').int().min(0).max(65535).default(3000),
  RATE_LIMIT: count(600),
  OSRM_URL: httpUrl('of an OSRM server').optional(),
  OIDC_PROVIDERS: providers.default([]),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

const logLevel = z.enum(
  ['debug', 'info', 'warn', 'error', 'silent'],
  'set it to debug, info, warn, error or silent',
);

export const demoSettings = commonSettings
  .extend({
    LOG_LEVEL: logLevel.default('warn'),
    DEMO_NOW: z.iso
      .datetime({ offset: true, error: 'set it to an instant, such as 2027-03-01T09:00:00+09:00' })
      .optional(),
  })
  .transform((settings) => ({ ...settings, mode: 'demo' as const, HOST: '127.0.0.1' }));

export const liveSettings = commonSettings
  .extend({
    DATABASE_URL: databaseUrl,
    SMS_WEBHOOK_URL: httpUrl('that receives POST {to, text} and sends the text message'),
    SMS_DAILY_LIMIT: count(2000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: trustedProxies.default(0),
    LOG_LEVEL: logLevel.default('info'),
    DEMO_NOW: z.never('unset it; the live service runs on the real clock').optional(),
  })
  .transform((settings) => ({ ...settings, mode: 'live' as const }));

export type StorageSettings = z.infer<typeof storageSettings>;
export type LiveSettings = z.infer<typeof liveSettings>;
export type Settings = z.infer<typeof demoSettings> | LiveSettings;
export type Provider = Settings['OIDC_PROVIDERS'][number];
export type Mode = Settings['mode'];

/** Checks environment variables against a schema. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, v]) => v)));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SetupError(['These settings need attention:', ...lines].join('\n'));
}
