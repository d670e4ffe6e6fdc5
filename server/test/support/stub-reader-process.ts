// A separate server process for concurrency tests. Each scan waits for a message from the parent.
import { once } from 'node:events';
import { buildServer } from '../../src/build-server';
import { createPool } from '../../src/database/pool';
import { STUB_LABEL_RESULT } from './test-server';

const [databaseUrl = '', timestamp = ''] = process.argv.slice(2);
const scansReleased = once(process, 'message');

const app = await buildServer(
  {
    pool: createPool(databaseUrl),
    clock: { now: () => new Date(timestamp) },
    mailer: { sendMail: async () => undefined },
    reader: {
      async readLabel() {
        process.send?.('scan-started');
        await scansReleased;
        return STUB_LABEL_RESULT;
      },
      setCatalog: () => undefined,
      close: async () => undefined,
    },
  },
  { logLevel: 'silent' },
);
process.on('disconnect', () => process.exit());
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
