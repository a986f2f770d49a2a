import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakeServices } from '../standIns/createFakeServices';

/** One screen in one state, for screenshots and accessibility scans. */
export interface Scenario {
  /** Runs in the preview before launch: stores data and sets the stand-ins' behaviour. */
  prepare?(services: FakeServices): unknown;
  /** Runs in Playwright before the page loads, for example to answer API requests. */
  route?(page: Page): Promise<unknown>;
  /** Runs in Playwright after launch: taps its way to the screen. */
  navigate?(page: Page, t: TFunction): Promise<unknown>;
  /** Part of the one console error that the scenario causes on purpose. */
  expectedError?: string;
}

export type Scenarios = Record<string, Scenario>;

type Role = Parameters<Page['getByRole']>[0];

/** Taps the last visible match, which is the one on the top screen. */
export function tapControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}
