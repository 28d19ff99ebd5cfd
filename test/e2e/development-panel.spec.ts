import { expect, test } from './fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel opens a scenario and answers its system prompt', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.goto('/');
  await page.getByLabel('Show').selectOption('onboarding/photo-access');
  await app.getByRole('button', { name: 'Allow Photo Access' }).click();
  await page.getByRole('button', { name: 'Don’t Allow' }).click();
  await expect(app.getByText('Photo access is off.')).toBeVisible();
});
