import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { exportApp, spawnExpo } from '../server/expo-cli';

const API_URL = 'https://api.example.test';
const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kikicho-phone-'));
const exportArguments = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--no-bytecode',
  '--no-minify',
  '--output-dir',
  outputDirectory,
];

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

it('refuses a release build without HTTPS', async () => {
  await expect(exportApp('mobile', exportArguments, 'http://api.example.test')).rejects.toThrow(
    'must start with https://',
  );
});

describe('release bundles', () => {
  beforeAll(() => exportApp('mobile', exportArguments, API_URL), 900_000);

  it.each(['ios', 'android'])('holds only mobile/ and domain/ source on %s', async (platform) => {
    const files = await readdir(outputDirectory, { recursive: true });
    const mapFile = files.find((file) => file.includes(platform) && file.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(path.join(outputDirectory, mapFile), 'utf8'));
    const workspaces = sources.flatMap(
      (source) => /^\/(domain|mobile|server|dev|e2e|bench)\//.exec(source)?.[1] ?? [],
    );
    expect(new Set(workspaces)).toEqual(new Set(['mobile', 'domain']));
  });
});

describe('native configuration', async () => {
  const expo = spawnExpo('mobile', ['config', '--type', 'introspect', '--json'], API_URL, [
    'ignore',
    'pipe',
    'inherit',
  ]);
  const { ios, android, locales } = await json(expo.stdout);
  const listPromptKeys = (infoPlist) =>
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  it('requests only the Android permissions in use', () => {
    expect(android.permissions.map((name) => name.split('.').at(-1)).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
    ]);
  });

  it.each(['en', 'ko', 'ja'])(
    'has exactly the iOS permission prompts that %s translates',
    (locale) => {
      expect(listPromptKeys(ios.infoPlist)).toEqual(listPromptKeys(locales[locale].ios));
    },
  );
});
