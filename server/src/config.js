import { cleanEnv, makeValidator, num, str, url } from 'envalid';

const commaSeparatedList = makeValidator((value) => value.split(/[\s,]+/).filter(Boolean));

// Express takes a hop count or a list of addresses. `true` is left out: it would trust any client's X-Forwarded-For.
const trustedProxies = makeValidator((value) => {
  if (value === 'true') throw new Error('TRUST_PROXY must be a hop count or a list of proxy addresses, not true');
  if (value === 'false') return 0;
  return /^\d*$/.test(value) ? Number(value) : value;
});

const httpOrigin = makeValidator((value) => {
  const { protocol, origin, href } = new URL(value);
  if (!/^https?:$/.test(protocol) || href !== `${origin}/`) {
    throw new Error('PUBLIC_URL must be an http or https address without a path, such as https://desk.example.com');
  }
  return origin;
});

const DATABASE_VARIABLES = {
  DATABASE_URL: str({ desc: 'PostgreSQL address', example: 'postgres://waydesk:password@localhost/waydesk' }),
};

const MAIL_VARIABLES = {
  SMTP_URL: url({ desc: 'Mail server address', example: 'smtps://user:password@mail.example.com' }),
  MAIL_FROM: str({ desc: 'Sender of sign-in codes and invitations', example: 'Waydesk <desk@example.com>' }),
  PUBLIC_URL: httpOrigin({ default: undefined, desc: 'Address of the server, for links in invitations' }),
};

// Each function below ends the process with a list of the missing and invalid variables.

export function readDatabaseConfig() {
  return cleanEnv(process.env, DATABASE_VARIABLES);
}

export function readMailConfig() {
  return cleanEnv(process.env, MAIL_VARIABLES);
}

export function readServerConfig() {
  return cleanEnv(process.env, {
    ...DATABASE_VARIABLES,
    ...MAIL_VARIABLES,
    PORT: num({ default: 3000 }),
    HOST: str({ default: '0.0.0.0' }),
    CORS_ORIGINS: commaSeparatedList({ default: [] }),
    TRUST_PROXY: trustedProxies({ default: 0 }),
    LOG_LEVEL: str({ default: 'info', choices: ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] }),
  });
}
