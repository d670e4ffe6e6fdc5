import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';
import { findTextProblems } from './text-audit';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Drives `phone` by message key, and audits each screen. Set SCREENSHOT_DIRECTORY to keep pictures. */
export async function createScreenTour(phone: Phone, locale: string) {
  const { page } = phone;
  const messages = JSON.parse(
    await readFile(new URL(`../../mobile/i18n/locales/${locale}.json`, import.meta.url), 'utf8'),
  );
  const t = (key: string): string => key.split('.').reduce((group, part) => group[part], messages);

  async function auditAccessibility(screenName: string) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousFindings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(seriousFindings, screenName).toEqual([]);
  }

  /** Waits for `landmark` (a locator or a message key), then audits the screen at each width. */
  async function auditScreen(screenName: string, landmark: string | Locator) {
    await (
      typeof landmark === 'string' ? phone.getText(t(landmark)) : landmark
    ).scrollIntoViewIfNeeded();
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      expect
        .soft(await page.evaluate(findTextProblems), `${screenName} at ${viewport.width}`)
        .toEqual([]);
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (directory)
        await page.screenshot({
          path: `${directory}/${locale}-${viewport.width}/${screenName}.png`,
        });
    }
    // Roles and colours are the same in every language.
    if (locale === 'en') await auditAccessibility(screenName);
  }

  return {
    t,
    auditScreen,
    tapButton: (key: string) =>
      phone.tapButton(new RegExp(`^${t(key).replace(/[()?]/g, '\\$&')}( |$)`)),
    selectOption: (key: string) => phone.selectOption(t(key)),
    openTab: (route: string) => phone.openTab(t(`tabs.${route}`)),
    fillField: (key: string, value: string) => phone.getField(t(key)).fill(value),
  };
}
