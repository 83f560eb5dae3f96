import { parseArgs } from 'node:util';
import pg from 'pg';
import { createStaffService } from '../agent-console/staff/staffService.js';
import { systemClock } from '../clock.js';
import { getConnectionOptions } from '../db/pool.js';
import { loadCliConfig } from '../productionConfig.js';

const USAGE = `Usage: npm run create-agent -- --email <address> [--name <name>] [--role agent|admin]
       npm run create-agent -- --email <address> --disable`;

const OPTIONS = {
  email: { type: 'string', default: '' },
  name: { type: 'string' },
  role: { type: 'string' },
  disable: { type: 'boolean' },
};

const pool = new pg.Pool(getConnectionOptions(loadCliConfig(process.env)));
const staffService = createStaffService({ pool, clock: systemClock });

try {
  const { disable, ...fields } = parseArgs({ options: OPTIONS }).values;
  if (disable) {
    const staff = await staffService.disableStaff(fields.email);
    console.log(`${staff.email} is signed out and can no longer sign in.`);
  } else {
    const staff = await staffService.saveStaff(fields);
    console.log(`${staff.email} can sign in at /console as an ${staff.role}.`);
  }
} catch (error) {
  console.error(`${error.message || error.code}\n\n${USAGE}`);
  process.exitCode = 1;
} finally {
  await pool.end();
}
