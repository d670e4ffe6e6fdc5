import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type AppServerUrls, createSignInTarget } from '@kikicho/dev/server/app-server';
import type { SignInTarget } from '@kikicho/server/test/support/api-client';
import { createSolidImage } from '@kikicho/server/test/support/photos';
import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';
import { findChromium } from './chromium';
import { createPhone, type Phone } from './phone';

interface WorkerFixtures {
  server: AppServerUrls & SignInTarget;
  /** Chromium's fake camera shows this file each time the camera opens. */
  camera: { filePath: string; showImage(jpeg: Buffer): Promise<void> };
}

interface TestFixtures {
  /** Each call is a separate device, with its own storage. */
  openPhone(options?: BrowserContextOptions): Promise<Phone>;
  phone: Phone;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const urls = JSON.parse(process.env.APP_SERVER_URLS ?? '');
      await use({ ...urls, ...createSignInTarget(urls) });
    },
    { scope: 'worker' },
  ],

  camera: [
    async ({}, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'kikicho-camera-'));
      const filePath = path.join(directory, 'camera.mjpeg');
      async function showImage(jpeg: Buffer) {
        // Chromium memory-maps the file, so it is replaced and not overwritten.
        await rm(filePath, { force: true });
        await writeFile(filePath, jpeg);
      }
      await showImage(await createSolidImage('gray', 640).toBuffer());
      await use({ filePath, showImage });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, use) =>
      use({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${camera.filePath}`,
          '--deny-permission-prompts',
          '--disable-gpu',
        ],
      }),
    { scope: 'worker' },
  ],

  // Fails any test that logs a console error or sends a request to another host.
  async openPhone({ browser, server }, use) {
    const phones: Phone[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        permissions: ['camera'],
        reducedMotion: 'reduce',
        ...options,
      });
      const phone = await createPhone(context, server);
      phones.push(phone);
      return phone;
    });
    for (const { page } of phones) await page.context().close();
    expect(phones.flatMap((phone) => phone.problems)).toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
});

export { expect };
