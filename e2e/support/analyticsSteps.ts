import {type Download, expect} from '@playwright/test';

import type {AppDriver} from './AppDriver';
import {tapControls} from './scoutingSteps';

/** Opens "Spring Open" of the sample dataset, and then taps `controlNames`. */
export async function openSampleEvent(app: AppDriver, controlNames: string[]) {
  await app.openApp({dataset: 'sample'});
  await tapControls(app, ['Scouting', 'Spring Open', ...controlNames]);
}

export async function openSampleTeam(app: AppDriver, teamName: string, menuItemName: string) {
  await openSampleEvent(app, [`${teamName} options`]);
  await app.page.getByRole('dialog').getByRole('button', {name: menuItemName}).tap();
}

export async function renameSampleTeam(app: AppDriver, teamName: string, newName: string) {
  await openSampleTeam(app, teamName, 'Rename');
  await app.typeText('Name', newName);
  await app.tapControl('Done');
}

export function getCard(app: AppDriver, title: string) {
  return app.getControl(title, 'group');
}

export async function selectFilter(app: AppDriver, filterName: string, optionName: string) {
  await app.tapControl(new RegExp(`^${filterName}, `));
  await app.tapControl(optionName, 'radio');
}

/** Taps "Share image", and returns the downloads that replace the share sheet in the browser. */
export async function shareImages(app: AppDriver, expectedCount = 1) {
  const downloads: Download[] = [];
  app.page.on('download', download => downloads.push(download));
  await app.tapControl('Share image');
  await expect.poll(() => downloads.length, {timeout: 80_000}).toBe(expectedCount);
  return downloads;
}
