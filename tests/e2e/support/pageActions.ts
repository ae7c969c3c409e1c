import type { Locator, Page } from 'playwright-core';

type Name = string | RegExp;

export async function clickButton(page: Page, name: Name) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Types whole numbers into consecutive tiles, starting at the suction pressure. */
export async function typeReadings(page: Page, values: number[]) {
  await clickButton(page, /^Suction pressure/);
  for (const value of values) {
    for (const digit of String(value)) {
      await clickButton(page, digit);
    }
    await clickButton(page, 'Next');
  }
  await clickButton(page, 'Done');
}

/** Fails unless `locator` becomes visible. Covered screens stay in the document, so hidden matches are ignored. */
export async function expectVisible(locator: Locator) {
  await locator.filter({ visible: true }).first().waitFor();
}
