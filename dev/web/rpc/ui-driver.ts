import type { ScreenMeasurements } from '../client/phone/measure-screen';

/** A string matches any text that contains it. */
export type TextMatch = string | RegExp;

export interface Locator {
  /** The accessible name. */
  name: TextMatch;
  /** By default, any role that can be pressed. */
  role?: string;
  /** Which of several matches; negative values count from the end. */
  index?: number;
}

/** Operates the app in the browser. Each method first waits for its element to appear. */
export interface UiDriver {
  press(locator: Locator): Promise<void>;
  longPress(locator: Locator): Promise<void>;
  swipeLeft(locator: Locator): Promise<void>;
  /** Replaces the field's text. */
  typeText(label: TextMatch, text: string): Promise<void>;
  waitForText(text: TextMatch): Promise<void>;
  waitForTextGone(text: TextMatch): Promise<void>;
  scrollToText(text: TextMatch): Promise<void>;
}

/** What the app's page offers to the server. */
export interface AppPage extends UiDriver {
  measureScreen(): Promise<ScreenMeasurements>;
}
