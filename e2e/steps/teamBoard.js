import { expect } from '@playwright/test';
import { getButton } from './controls.js';

const AXIS_START_HOUR = 8;
const AXIS_HOUR_COUNT = 10;
const TIMELINE_PADDING = 12;
const SCROLL_STEP = 400;

export async function openTeamBoard(page, t) {
  await page.getByRole('radio', { name: t('visits:list.team') }).click();
}

/** The name and activity above a member's timeline. */
export function getMemberHeading(page, displayName) {
  return getButton(page, new RegExp(`^${displayName},`));
}

export async function scrollBoard(page, distance) {
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, distance);
}

/** The board mounts only the rows near the screen, so it is scrolled until the member's row is among them. */
export async function openMemberVisits(page, t, displayName) {
  await openTeamBoard(page, t);
  const heading = getMemberHeading(page, displayName);
  await expect(async () => {
    if (!(await heading.isVisible())) await scrollBoard(page, SCROLL_STEP);
    await expect(heading).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await heading.click();
}

/** For a day whose axis runs from 08:00 to 18:00. `hour` can have a fraction. */
export async function pressTimelineAt(page, displayName, hour) {
  const timeline = getButton(page, `${displayName}'s day`);
  const { width, height } = await timeline.boundingBox();
  const x = TIMELINE_PADDING + ((hour - AXIS_START_HOUR) / AXIS_HOUR_COUNT) * (width - 2 * TIMELINE_PADDING);
  await timeline.click({ position: { x, y: height / 2 } });
}
