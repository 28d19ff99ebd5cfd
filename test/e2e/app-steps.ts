import type { Page } from '@playwright/test';

/** Opens the app on a fresh install, and goes through onboarding with full photo access. */
export async function completeOnboarding(page: Page): Promise<void> {
  await page.goto('/');
  for (const name of [
    'Continue',
    'Continue',
    'Allow Photo Access',
    'Allow Full Access',
    'Get Started',
  ]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}
