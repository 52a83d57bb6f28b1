import type {FrameLocator, Page} from '@playwright/test';

type Scope = Page | FrameLocator;

/** A string is the whole name. */
type Name = string | RegExp;

export const buttons = (scope: Scope, name: Name) =>
  scope.getByRole('button', {name, exact: true});

/** A sheet or dialog comes last in the page, so its button wins over one of the same name beneath it. */
export const button = (scope: Scope, name: Name) => buttons(scope, name).last();

/** A button whose name goes on after this title, with a note or an amount. */
export const row = (scope: Scope, title: string) =>
  button(scope, new RegExp(`^${title}`));

export const choice = (scope: Scope, name: Name) =>
  scope.getByRole('radio', {name, exact: true}).last();

export const field = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', {name, exact: true}).last();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

/** Screens that are under the top one stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .filter({visible: true})
    .and(page.locator(':not([aria-hidden=true] *)'));

/** A screen shows a change before the server has it. */
export const untilAllSent = (page: Page) =>
  button(page, /Everything has been sent/).waitFor();

export async function openFromSettings(page: Page, title: string) {
  await page.getByRole('tab').last().click();
  await row(page, title).click();
}

/** Presses the button, and answers the file picker that it opens. */
export async function chooseFile(
  page: Page,
  opener: string,
  buffer: Buffer,
  name = '家計簿.20270310120000.csv',
  mimeType = 'text/csv',
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({name, mimeType, buffer});
}
