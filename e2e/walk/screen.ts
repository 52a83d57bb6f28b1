import type {Page} from '@playwright/test';

export interface Control {
  role: string;
  name: string;
  /** The title of its screen, sheet or dialog. */
  place: string;
  /** The same for controls that look alike, such as a list's rows or a keypad's keys. */
  family: string;
  /** What a field asks to be typed: its `type` or `inputmode`. */
  keyboard?: string;
}

type Surveyed = Window & {walkControls?: HTMLElement[]};

/** The controls in reach, after the next frame. One call to the page, since locators would take most of a step's time. */
export const listControls = (page: Page): Promise<Control[]> =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    const inReach = (within: Element, selector: string) =>
      [...within.querySelectorAll<HTMLElement>(selector)].filter(
        element =>
          !element.closest('[aria-hidden=true], [inert]') &&
          !element.matches('[aria-disabled=true], :disabled, [readonly]') &&
          element.checkVisibility({visibilityProperty: true}),
      );
    const top =
      inReach(document.body, '[aria-modal=true], dialog[open]').at(-1) ??
      document.body;
    const place =
      top.ariaLabel ?? inReach(top, '[role=heading]')[0]?.textContent ?? '';
    const roles = 'button link tab radio checkbox switch menuitem option'.split(
      ' ',
    );
    const elements = inReach(
      top,
      `button, input, textarea, ${roles.map(role => `[role=${role}]`)}`,
    );
    (window as Surveyed).walkControls = elements;

    return elements.map(element => {
      const type = element.getAttribute('type');
      const isField = element.matches('textarea, input:not([type=checkbox])');
      return {
        role: isField ? 'textbox' : (element.role ?? type ?? 'button'),
        name: element.ariaLabel ?? element.textContent,
        place,
        family:
          element.closest('[role=radiogroup]')?.ariaLabel ?? element.className,
        keyboard: element.inputMode || type || undefined,
      };
    });
  });

/** Presses the control at that index of the last list. */
export const pressControl = (page: Page, index: number) =>
  page.evaluate(at => {
    const element = (window as Surveyed).walkControls?.[at];
    element?.scrollIntoView({block: 'nearest'});
    element?.click();
  }, index);

export async function typeInto(page: Page, index: number, text: string) {
  await page.evaluate(
    typed => {
      const field = (window as Surveyed).walkControls?.[typed.index];
      field?.focus();
      // React ignores a value that is set on the element itself.
      Reflect.set(Object.getPrototypeOf(field), 'value', typed.text, field);
      field?.dispatchEvent(new Event('input', {bubbles: true}));
    },
    {index, text},
  );
}

/** Presses the first of these names that is in reach. False if none is. */
export async function pressFirstOf(page: Page, names: (string | RegExp)[]) {
  const controls = await listControls(page);
  const index = names
    .map(wanted =>
      controls.findLastIndex(({name}) =>
        typeof wanted === 'string' ? name === wanted : wanted.test(name),
      ),
    )
    .find(at => at >= 0);
  if (index !== undefined) {
    await pressControl(page, index);
  }
  return index !== undefined;
}
