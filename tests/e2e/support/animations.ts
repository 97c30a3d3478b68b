import { framesOf } from '../../support/video';
import { asEntries, button, expect, openLibrary, savedRecords } from './index';

export const savedAnimations = (page) => savedRecords(page, 'animations');

/** Opens a saved animation or sequence from the Library. */
export async function openAnimation(page, animation, fractals = []) {
  await openLibrary(page, fractals, asEntries('animations', [animation]));
  await reopenAnimation(page, animation.name);
}

export async function reopenAnimation(page, name) {
  await page.getByRole('radio', { name: 'Animations' }).tap();
  await button(page, `Open ${name}`).tap();
  await expect(button(page, 'Play')).toBeVisible();
}

export const playhead = (page) => page.getByRole('slider', { name: 'Playhead' }).filter({ visible: true });

/** What the preview shows, as 8 × 8 RGB. */
export async function shownPicture(page) {
  const uri = await page
    .locator('[aria-label="Animation preview"] canvas:visible')
    .evaluate((canvas) => canvas.toDataURL());
  return framesOf(Buffer.from(uri.split(',')[1], 'base64'), 8)[0];
}
