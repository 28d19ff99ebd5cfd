import type { Page } from 'playwright-core';

/** Warnings about the browser build alone, which code that is right for iOS cannot avoid. */
const BROWSER_ONLY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /Blocked aria-hidden on an element/,
];

/** Calls `listener` for each uncaught error, and each error or warning on the console. */
export function watchConsole(page: Page, listener: (message: string) => void): void {
  page.on('pageerror', (error) =>
    listener(`uncaught ${error.stack?.split('\n', 4).join('\n') || error}`),
  );
  page.on('console', (message) => {
    const text = message.text();
    if (!['error', 'warning'].includes(message.type())) return;
    if (BROWSER_ONLY_WARNINGS.some((pattern) => pattern.test(text))) return;
    // A scenario may show a missing or unreadable file on purpose.
    if (text.startsWith('Failed to load resource') && message.location().url.includes('/files/'))
      return;
    listener(`console ${message.type()}: ${text.slice(0, 500)}`);
  });
}
