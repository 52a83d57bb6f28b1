import type {Page} from '@playwright/test';

export async function openFromSettings(page: Page, row: string | RegExp) {
  await page.getByRole('tab').last().click();
  await page.getByRole('button', {name: row}).click();
}

/** Presses the button, and answers the file picker that it opens. */
export async function chooseFile(page: Page, button: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: button, exact: true}).click();
  await (
    await chooser
  ).setFiles({name: '家計簿.20270310120000.csv', mimeType: 'text/csv', buffer});
}
