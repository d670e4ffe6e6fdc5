import { parseArgs } from 'node:util';
import { emailSchema } from '@kikicho/domain';
import { setCuratorRole } from '../auth/users';
import { configSchema, parseEnvironment } from '../config';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { revoke: { type: 'boolean' } },
});
const { data: email } = emailSchema.safeParse(positionals[0]);
if (!email) {
  console.error('Usage: npm run curator -- EMAIL [--revoke]');
  process.exit(2);
}

const { DATABASE_URL } = parseEnvironment(configSchema.pick({ DATABASE_URL: true }), process.env);
await migrateDatabase(DATABASE_URL);
const pool = createPool(DATABASE_URL);
await setCuratorRole(pool, email, !values.revoke);
await pool.end();
console.log(`${email} is ${values.revoke ? 'not ' : ''}a curator.`);
