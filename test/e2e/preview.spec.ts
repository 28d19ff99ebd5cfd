import { cp } from 'node:fs/promises';
import { completeOnboarding } from './app-steps';
import { expect, test } from './fixtures';

test.use({ library: { photoCount: 3, videoByteSizes: [], isPlain: true } });

test('Preview zooms, pans and pages', async ({ page, directories }) => {
  await cp(directories.library, directories.drive, { recursive: true, preserveTimestamps: true });
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Not Now' }).click();
  await page.getByRole('tab', { name: 'Drive' }).click();
  await page.getByRole('button', { name: /^IMG_4023/ }).click();

  const viewport = page.getByRole('img', { name: 'IMG_4023.JPG' });
  const getImageBox = async () => (await viewport.locator('img').boundingBox())!;
  await expect(viewport.getByRole('progressbar')).toBeHidden();
  await viewport.hover();
  const fittedBox = await getImageBox();

  await test.step('a double tap zooms in', async () => {
    await viewport.dblclick();
    await expect.poll(async () => (await getImageBox()).width).toBeCloseTo(fittedBox.width * 2.5);
  });

  await test.step('a drag moves the zoomed image', async () => {
    const { x } = await getImageBox();
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 5 });
    await page.mouse.up();
    await expect.poll(async () => (await getImageBox()).x).toBeLessThan(x);
  });

  await test.step('another double tap zooms out', async () => {
    await viewport.dblclick();
    await expect.poll(getImageBox).toEqual(fittedBox);
  });

  await test.step('a horizontal scroll shows the next item', async () => {
    await page.mouse.wheel(fittedBox.width, 0);
    await expect(page.getByRole('heading', { name: 'IMG_4022.JPG' })).toBeVisible();
  });
});
