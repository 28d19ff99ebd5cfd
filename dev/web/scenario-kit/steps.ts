import { setTimeout } from 'node:timers/promises';
import type { Locator, TextMatch } from '../rpc/ui-driver';
import type { Step } from './scenario';

type LocatorOptions = Omit<Locator, 'name'>;

export function press(name: TextMatch, options?: LocatorOptions): Step {
  return ({ ui }) => ui.press({ name, ...options });
}

export function longPress(name: TextMatch, options?: LocatorOptions): Step {
  return ({ ui }) => ui.longPress({ name, ...options });
}

export function swipeLeft(name: TextMatch, options?: LocatorOptions): Step {
  return ({ ui }) => ui.swipeLeft({ name, ...options });
}

export function typeText(label: TextMatch, text: string): Step {
  return ({ ui }) => ui.typeText(label, text);
}

export function waitForText(text: TextMatch): Step {
  return ({ ui }) => ui.waitForText(text);
}

export function waitForTextGone(text: TextMatch): Step {
  return ({ ui }) => ui.waitForTextGone(text);
}

export function scrollToText(text: TextMatch): Step {
  return ({ ui }) => ui.scrollToText(text);
}

/** Waits until an operation has been stopped by `holds.hold`. */
export function waitForHold(): Step {
  return ({ holds }) => holds.waitUntilHeld();
}

/** For a state that only time produces, such as a recording's timer. */
export function waitForDuration(durationMs: number): Step {
  return () => setTimeout(durationMs);
}
