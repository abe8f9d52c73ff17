import type { Page } from '@playwright/test';

import { findText } from './actions';

/** Positive when `secondText` is lower. A list positions its rows absolutely, so DOM order says nothing. */
export async function getVerticalOffset(page: Page, firstText: string, secondText: string) {
  const getTop = async (text: string) => (await findText(page, text).boundingBox())?.y ?? NaN;
  return (await getTop(secondText)) - (await getTop(firstText));
}
