import { COMPANION_PATH } from '../../dev/web/rpc/routes';
import { completeOnboarding } from './app-steps';
import { expect, test } from './fixtures';

test('the PIN on the companion’s page pairs the phone, which then sends its library', async ({
  page,
  context,
}) => {
  const companionPage = await context.newPage();
  await companionPage.goto(COMPANION_PATH);
  await completeOnboarding(page);

  await page.getByRole('button', { name: 'Pair a Computer' }).click();
  await page.getByRole('button', { name: 'MacBook Pro' }).click();
  const pin = await companionPage.getByLabel('PIN', { exact: true }).textContent();
  await page.getByRole('textbox', { name: 'PIN' }).fill(pin ?? '');
  await expect(page.getByText('Paired with MacBook Pro')).toBeVisible();

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Send to Mac' }).click();
  await expect(page.getByText(/^7 items .* were copied and checked/)).toBeVisible();
});
