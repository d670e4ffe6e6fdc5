import { CURATOR_EMAIL } from '@kikicho/dev/fixtures/build-fixtures';
import { setCuratorRole } from '@kikicho/server/auth/users';
import { createSolidImage } from '@kikicho/server/test/support/photos';
import { startTestServer } from '@kikicho/server/test/support/test-server';
import { test as baseTest, expect } from './support/fixtures';

const SAKE_NAME = 'Yukiakari Junmai Ginjo';
const SAKE_CSV = `name_ja,name_en,brewery,grade,description_en
雪灯 純米吟醸,${SAKE_NAME},雪灯酒造,純米吟醸,Pear and a dry finish.`;

// A newly eligible sake on the shared server would change the picks that parallel tests assert.
const test = baseTest.extend<{ emptyServer: Awaited<ReturnType<typeof startTestServer>> }>({
  async emptyServer({}, use) {
    const server = await startTestServer();
    await setCuratorRole(server.pool, CURATOR_EMAIL, true);
    await use(server);
    await server.close();
  },
});

test.use({ viewport: { width: 1280, height: 800 }, javaScriptEnabled: false });

test('an imported sake becomes eligible when a curator adds its photo', async ({
  page,
  emptyServer,
}) => {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const clickLink = (name: string) => page.getByRole('link', { name, exact: true }).click();
  const getPicks = async () => (await emptyServer.guest.getJson('/picks')).picks;
  const sakeRow = page.getByRole('row', { name: SAKE_NAME });

  await page.goto(`${emptyServer.url}/backoffice`);
  await page.getByLabel('E-mail address').fill(CURATOR_EMAIL);
  await clickButton('Send code');
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(emptyServer.getSignInCode(CURATOR_EMAIL) ?? '');
  await clickButton('Sign in');

  await clickLink('Import CSV');
  await page
    .getByLabel('CSV file')
    .setInputFiles({ name: 'autumn.csv', mimeType: 'text/csv', buffer: Buffer.from(SAKE_CSV) });
  await clickButton('Preview');
  await expect(sakeRow).toContainText('New');
  await clickButton('Apply import');

  await expect(sakeRow).toContainText('No photo');
  expect(await getPicks()).toEqual([]);

  await clickLink(SAKE_NAME);
  await page.getByLabel('Add a photo').setInputFiles({
    name: 'bottle.jpg',
    mimeType: 'image/jpeg',
    buffer: await createSolidImage('green', 640).toBuffer(),
  });
  await clickButton('Save');

  await expect(sakeRow).toContainText('Eligible for picks');
  await expect(sakeRow.locator('img')).toHaveJSProperty('naturalWidth', 640);
  expect(await getPicks()).toMatchObject([{ name: { en: SAKE_NAME } }]);
});
