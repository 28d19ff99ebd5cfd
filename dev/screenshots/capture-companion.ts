import type { Page } from 'playwright-core';
import type { Scenario } from '../web/scenario-kit';
import { auditLabels } from './audit';
import type { ColorScheme } from './capture-scenario';

export const COMPANION_VIEWPORT = { width: 1100, height: 760 };

/** Captures the companion's page in each scheme, and resolves to its controls without a name. */
export async function captureCompanion(
  page: Page,
  { tabName, expectedText }: NonNullable<Scenario['companionPage']>,
  schemes: ColorScheme[],
  pathPrefix: string,
): Promise<string[]> {
  if (tabName) await page.getByRole('button', { name: tabName }).click();
  await page.getByText(expectedText).first().waitFor();
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `${pathPrefix}-${colorScheme}.png`, animations: 'disabled' });
  }
  return auditLabels(page);
}
