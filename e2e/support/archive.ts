import type {Browser, Page} from '@playwright/test';

import {getButton, openApp, pickFiles, receiveSharedFile} from './app';

export async function openOtherPhone(browser: Browser): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await openApp(page);
  return page;
}

export function shareProject(page: Page, name: string): Promise<string> {
  return receiveSharedFile(page, getButton(page, `Share ${name}`));
}

/** Starts on the Projects screen. */
export function openArchive(page: Page, path: string): Promise<void> {
  return pickFiles(page, getButton(page, /^Open( a project or backup)?$/), [
    path,
  ]);
}
