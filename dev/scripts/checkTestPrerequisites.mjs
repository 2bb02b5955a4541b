import { getMaintenanceDatabaseUrl } from '../server/database.mjs';
import { readDevelopmentEnvironment } from '../server/environment.mjs';
import { requireChromium, requireDatabase, requireServerPackages } from './prerequisites.mjs';

requireServerPackages();
requireChromium();
await requireDatabase(getMaintenanceDatabaseUrl(readDevelopmentEnvironment().DATABASE_URL));
