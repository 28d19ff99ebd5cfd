import { configure, waitFor, within } from '@testing-library/dom';
import { userEvent } from '@testing-library/user-event';
import type { Locator, TextMatch, UiDriver } from '../../rpc/ui-driver';

const STEP_TIMEOUT_MS = 30_000;
const LONG_PRESS_MS = 800;
const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 16;
const CONTROL_ROLES = ['button', 'tab', 'link', 'switch', 'radio', 'checkbox', 'menuitem'];

configure({ getElementError: (message) => new Error(message?.split('\n')[0]) });
const user = userEvent.setup({ pointerEventsCheck: 0 });

/** Screens under the current one stay in the document, hidden from assistive technology. */
function isExposed(element: Element): boolean {
  return element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
}

function matchesText(actual: string, expected: TextMatch): boolean {
  return typeof expected === 'string' ? actual.includes(expected) : expected.test(actual);
}

function findTexts(text: TextMatch): HTMLElement[] {
  return within(document.body)
    .queryAllByText((content) => matchesText(content, text))
    .filter(isExposed);
}

/** Looks in the topmost modal only, and prefers names that equal `name` to those that contain it. */
function findControls({ name, role }: Locator): HTMLElement[] {
  const modals = [...document.querySelectorAll<HTMLElement>('[aria-modal="true"]')].filter(
    isExposed,
  );
  const scope = within(modals.at(-1) ?? document.body);
  const query = (matcher: TextMatch | ((actual: string) => boolean)) =>
    (role ? [role] : CONTROL_ROLES)
      .flatMap((candidateRole) =>
        scope.queryAllByRole(candidateRole, { name: matcher, hidden: true }),
      )
      .filter(
        (element) => isExposed(element) && !element.matches(':disabled, [aria-disabled="true"]'),
      );
  const exactMatches = query(name);
  return exactMatches.length > 0 ? exactMatches : query((actual) => matchesText(actual, name));
}

async function waitForValue<Value>(
  description: string,
  getValue: () => Value | undefined | false,
): Promise<Value> {
  return waitFor(
    () => {
      const value = getValue();
      if (!value)
        throw new Error(`timed out after ${STEP_TIMEOUT_MS} ms waiting for ${description}`);
      return value;
    },
    // Polls only: a check after each mutation would slow animations down.
    { timeout: STEP_TIMEOUT_MS, interval: 100, container: document.createElement('div') },
  );
}

async function waitForControl(locator: Locator): Promise<HTMLElement> {
  const description = `an enabled ${locator.role ?? 'control'} named ${locator.name}`;
  return waitForValue(description, () => findControls(locator).at(locator.index ?? 0));
}

function delay(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export const uiDriver: UiDriver = {
  async press(locator) {
    await user.click(await waitForControl(locator));
  },
  async longPress(locator) {
    await user.pointer({ keys: '[MouseLeft>]', target: await waitForControl(locator) });
    await delay(LONG_PRESS_MS);
    await user.pointer('[/MouseLeft]');
  },
  async swipeLeft(locator) {
    const target = await waitForControl(locator);
    const { right, top, height } = target.getBoundingClientRect();
    const getCoords = (step: number) => ({
      clientX: right - 20 - step * SWIPE_STEP_PX,
      clientY: top + height / 2,
    });
    const dispatchPointerEvent = (type: string, step: number) =>
      target.dispatchEvent(
        new PointerEvent(type, {
          ...getCoords(step),
          bubbles: true,
          pointerId: 1,
          pointerType: 'mouse',
          buttons: 1,
        }),
      );
    dispatchPointerEvent('pointerdown', 0);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await delay(16);
      dispatchPointerEvent('pointermove', step);
    }
    dispatchPointerEvent('pointerup', SWIPE_STEP_COUNT);
  },
  async typeText(label, text) {
    const field = await waitForValue(`a text field labelled ${label}`, () =>
      within(document.body)
        .queryAllByLabelText((content) => matchesText(content, label), {
          selector: 'input, textarea',
        })
        .find(isExposed),
    );
    await user.clear(field);
    await user.paste(text);
  },
  async waitForText(text) {
    await waitForValue(`the text ${text}`, () => findTexts(text)[0]);
  },
  async waitForTextGone(text) {
    await waitForValue(`the text ${text} to disappear`, () => findTexts(text).length === 0);
  },
  async scrollToText(text) {
    const element = await waitForValue(`the text ${text}`, () => findTexts(text)[0]);
    element.scrollIntoView({ block: 'center' });
  },
};
