import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { ROOT_DIRECTORY } from './directories.cjs';

/** Returns the development defaults, overridden by .env and then by the process environment. */
export function readDevelopmentEnvironment() {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  return {
    DATABASE_URL: `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/waydesk_dev`,
    MAIL_FROM: 'Waydesk <no-reply@waydesk.example>',
    LOG_LEVEL: 'warn',
    DEV_API_PORT: '3000',
    DEV_TOOLS_PORT: '3001',
    DEV_PREVIEW_PORT: '8081',
    ...(existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {}),
    ...process.env,
  };
}
