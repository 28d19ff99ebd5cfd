import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { Browser, Page } from 'playwright-core';
import { FRAMED_APP_PATH, PHONE_SIZES, type PhoneSizeName } from '../web/phone-sizes';
import { COMPANION_PATH } from '../web/rpc/routes';
import type { Scenario } from '../web/scenario-kit';
import type { Simulator } from '../web/server/simulator';
import { auditAppearance, auditLabels } from './audit';
import { captureCompanion, COMPANION_VIEWPORT } from './capture-companion';
import { watchConsole } from './console-problems';

const STEPS_TIMEOUT_MS = 120_000;
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_CHECK_COUNT = 12;

export type ColorScheme = 'light' | 'dark';

export interface CaptureOptions {
  browser: Browser;
  simulator: Simulator;
  serverUrl: string;
  schemes: ColorScheme[];
  sizeNames: PhoneSizeName[];
  textScale: number;
  outputDirectory: string;
}

/** Waits until the document and its resources stop changing, or gives up on an endless animation. */
async function waitUntilSettled(page: Page): Promise<void> {
  let previousSnapshot = '';
  for (let checkCount = 0; checkCount < MAX_SETTLE_CHECK_COUNT; checkCount++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const { snapshot, isLoading } = await page.evaluate(async () => {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      return {
        snapshot: document.body.innerHTML,
        isLoading: [...document.images].some((image) => !image.complete),
      };
    });
    if (!isLoading && snapshot === previousSnapshot) return;
    previousSnapshot = snapshot;
  }
}

function rejectOnFailure(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.on('pageerror', reject);
    setTimeout(
      reject,
      STEPS_TIMEOUT_MS,
      new Error(`steps took over ${STEPS_TIMEOUT_MS} ms`),
    ).unref();
  });
}

/**
 * Writes one image and resolves to its problems. Text that appeared, moved or changed while the
 * image was taken, such as a timer, is not audited: its pixels may belong to another frame.
 */
async function captureVariant(
  page: Page,
  simulator: Simulator,
  imagePath: string,
): Promise<string[]> {
  const { appPage } = simulator.store.getState();
  if (!appPage) throw new Error('the page of the app is not connected');
  const before = await appPage.measureScreen();
  const screenshot = await page.screenshot({ path: imagePath });
  const after = await appPage.measureScreen();
  const texts = after.texts.filter((text) =>
    before.texts.some((earlierText) => isDeepStrictEqual(earlierText, text)),
  );
  return auditAppearance({ ...after, texts }, screenshot);
}

/** Runs the scenario once, captures each scheme and size, and resolves to the problems found. */
export async function captureScenario(
  name: string,
  scenario: Scenario,
  options: CaptureOptions,
): Promise<string[]> {
  const { browser, simulator, schemes, sizeNames, textScale } = options;
  const pathPrefix =
    path.join(options.outputDirectory, name) + (textScale === 1 ? '' : `-text${textScale * 100}`);
  await mkdir(path.dirname(pathPrefix), { recursive: true });

  /** Each problem, with the first variant that had it. */
  const problems = new Map<string, string>();
  const addProblems = (messages: string[], variant = '') =>
    messages.forEach((message) => problems.has(message) || problems.set(message, variant));

  const page = await browser.newPage({
    viewport: PHONE_SIZES[sizeNames[0] ?? 'medium'],
    colorScheme: schemes[0],
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  watchConsole(page, (message) => addProblems([message]));
  const companionPage =
    scenario.companionPage &&
    (await browser.newPage({ viewport: COMPANION_VIEWPORT, locale: 'en-US' }));

  async function capturePhone(): Promise<void> {
    // The steps leave a browser's focus ring, which a phone does not draw.
    await page.addStyleTag({ content: '* { outline: none !important; }' });
    for (const sizeName of sizeNames) {
      await page.setViewportSize(PHONE_SIZES[sizeName]);
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        const variant = `${colorScheme}-${sizeName}`;
        addProblems(await captureVariant(page, simulator, `${pathPrefix}-${variant}.png`), variant);
      }
    }
    addProblems(await auditLabels(page));
  }

  try {
    const runSteps = await simulator.launchScenario(scenario);
    await companionPage?.goto(options.serverUrl + COMPANION_PATH);
    const loadPage = async () => {
      await page.goto(options.serverUrl + FRAMED_APP_PATH);
      await page.locator('#root *').first().waitFor({ state: 'attached' });
      await runSteps();
    };
    await Promise.race([loadPage(), rejectOnFailure(page)]);
    if (scenario.companionPage && companionPage) {
      addProblems(
        await captureCompanion(companionPage, scenario.companionPage, schemes, pathPrefix),
      );
    } else {
      await capturePhone();
    }
  } catch (error) {
    await writeFile(`${pathPrefix}-failed.png`, await page.screenshot());
    addProblems([`${String(error)} (see ${pathPrefix}-failed.png)`]);
  } finally {
    await Promise.all([page.close(), companionPage?.close()]);
  }
  return [...problems].map(([message, variant]) => (variant ? `${message} (${variant})` : message));
}
