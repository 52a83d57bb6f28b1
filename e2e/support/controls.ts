import type {Page} from '@playwright/test';

/** A sheet or dialog comes last in the page, so its button wins over one of the same name beneath it. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name}).last();

export const openTab = (page: Page, name: string) => page.getByRole('tab', {name}).click();

/** Screens that are under the top one stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true}).and(page.locator(':not([aria-hidden=true] *)'));
