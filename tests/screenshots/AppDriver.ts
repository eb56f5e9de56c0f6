import path from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { FONT_SCALE_KEY } from '../../dev/preview/protocol';
import type { Stack } from '../../dev/stack';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import type { Variant } from './variants';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const ANIMATION_DURATION_MS = 500;
const CONTROL_ROLES = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch'] as const;

/** Operates the browser preview as a user would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly stack: Stack,
    private readonly variants: Variant[],
  ) {}

  get isTablet(): boolean {
    return this.variants[0].device === 'tablet';
  }

  /** Finds a control by its label: all of a string, or any match of a pattern. */
  findControl(name: string | RegExp): Locator {
    const locators = CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }));
    // Sheets and dialogs follow their screen in the document.
    return locators.reduce((union, locator) => union.or(locator)).last();
  }

  async pressControl(name: string | RegExp): Promise<void> {
    await this.findControl(name).click();
  }

  async fillField(name: string | RegExp, text: string): Promise<void> {
    await this.page
      .getByRole('textbox', { name })
      .or(this.page.getByRole('searchbox', { name }))
      .last()
      .fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async signIn(login: string): Promise<void> {
    const [popup] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.pressControl(/^Sign in/),
    ]);
    // The app closes the popup, possibly before a click would resolve.
    await popup.locator(`button[value="${login}"]`).dispatchEvent('click');
  }

  /** Signs in, and waits until the facility is downloaded. */
  async openFacility(login: string, facilityName: string): Promise<void> {
    await this.signIn(login);
    await this.pressControl(new RegExp(`^${facilityName}`));
    await this.waitForText(/Ready offline/);
  }

  /** Saves the current screen as `screenshots/VARIANT/NAME.png`. */
  async captureScreen(name: string): Promise<void> {
    for (const variant of this.variants) {
      await this.applyVariant(variant);
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      await this.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant.name, `${name}.png`),
      });
    }
    await this.applyVariant(this.variants[0]);
  }

  private async applyVariant({ colorScheme, viewport, fontScale = 1 }: Variant): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.page.setViewportSize(viewport);
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        visualViewport?.dispatchEvent(new Event('resize'));
      },
      [FONT_SCALE_KEY, String(fontScale)],
    );
  }
}
