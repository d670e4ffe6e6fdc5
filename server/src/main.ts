import closeWithGrace from 'close-with-grace';
import { configSchema, parseEnvironment } from './config';
import { startServer } from './start-server';

// Lets the slowest possible scan finish.
const DRAIN_TIMEOUT_MS = 65_000;

try {
  const { app } = await startServer(parseEnvironment(configSchema, process.env));
  closeWithGrace({ delay: DRAIN_TIMEOUT_MS }, async ({ err }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error');
    await app.close();
  });
} catch (error) {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
