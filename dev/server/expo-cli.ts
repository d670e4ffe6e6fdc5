import { spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

type ExpoProject = 'dev' | 'mobile';

export function spawnExpo(
  project: ExpoProject,
  args: string[],
  apiUrl: string,
  stdio: StdioOptions = 'inherit',
) {
  return spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    {
      cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
      env: {
        ...process.env,
        NODE_ENV: args[0] === 'export' ? 'production' : 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      stdio,
    },
  );
}

/** Builds production bundles, and throws with Expo's error output if that fails. */
export async function exportApp(
  project: ExpoProject,
  args: string[],
  apiUrl: string,
): Promise<void> {
  const expo = spawnExpo(project, ['export', '--max-workers', '2', ...args], apiUrl, [
    'ignore',
    'ignore',
    'pipe',
  ]);
  const [errorOutput, [exitCode]] = await Promise.all([
    expo.stderr && text(expo.stderr),
    once(expo, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${errorOutput}`);
}
