import { randomUUID } from 'node:crypto';
import { signIn, type SignInTarget } from '@kikicho/server/test/support/api-client';
import { type BrowserContext, expect } from '@playwright/test';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

// Chromium logs this itself for every 4xx response and for every request while offline.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Opens the app and returns the actions that a user takes in it. Labels are English by default. */
export async function createPhone(
  context: BrowserContext,
  server: SignInTarget & { appUrl: string },
) {
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith(NETWORK_LOG_PREFIX))
      problems.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && ![server.appUrl, server.url].includes(origin))
      problems.push(`External request: ${request.url()}`);
  });
  await page.goto(server.appUrl);

  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last();
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const getText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const tapButton = (name: string | RegExp) => getButton(name).click();
  const selectOption = (name: string) =>
    page.getByRole('radio', { name, exact: true }).last().click();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  async function fillFields(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await getField(name).fill(value);
  }

  async function setSlider(name: string, value: number) {
    const slider = page.getByRole('slider', { name });
    await slider.waitFor();
    const { width = 0, height = 0 } = (await slider.boundingBox()) ?? {};
    await slider.click({ position: { x: (width * (value - 0.25)) / 5, y: height / 2 } });
  }

  async function pickDate(label: string, date: string) {
    await tapButton(new RegExp(`^${label}:`));
    await page.locator('input[type=date]').fill(date);
    await tapButton('Done');
  }

  async function submitSignIn(email: string) {
    await fillFields({ 'Email address': email });
    await tapButton('Send code');
    await getField('Code').waitFor();
    await fillFields({ Code: (await server.getSignInCode(email)) ?? '' });
    await tapButton('Sign in');
  }

  return {
    page,
    problems,
    getButton,
    getField,
    getText,
    tapButton,
    selectOption,
    openTab,
    fillFields,
    setSlider,
    pickDate,
    submitSignIn,
    getCounter: () => getButton(/Label scans left/),
    setOffline: (isOffline: boolean) => context.setOffline(isOffline),
    toggleSwitch: (name: string) => page.getByRole('switch', { name }).click(),
    restartApp: () => page.goto(server.appUrl),

    async continueAsGuest() {
      await tapButton('Continue as guest');
      await expect(page.getByTestId('pick')).toHaveCount(6);
    },

    /** Signs in from Onboarding, and returns an API client for the same account. */
    async signIn(email = `${randomUUID()}@example.test`) {
      const account = await signIn(server, email);
      await account.sendRequest('PATCH', '/account', { displayName: 'Aiko' });
      await tapButton('Sign in');
      await submitSignIn(email);
      await expect(page.getByTestId('pick')).toHaveCount(6);
      return account;
    },

    async startLogging(method: 'Scan label' | 'Scan barcode' | 'Enter manually') {
      await openTab('Home');
      await tapButton('Log sake');
      await tapButton(new RegExp(`^${method}`));
    },

    async takePhoto(buttonLabel = 'Take photo') {
      // In a browser, expo-camera reports ready before the first frame arrives.
      await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
      await tapButton(buttonLabel);
    },

    async choosePhoto(buffer: Buffer, buttonLabel = 'Choose a photo') {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tapButton(buttonLabel),
      ]);
      await fileChooser.setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
    },
  };
}
