import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type Route } from '@playwright/test';

import { createSession, getApiUrl } from '../../test/support/devApi';

/** An API path, matched whole, or a pattern for one. */
type ApiPath = string | RegExp;

const ANIMATION_DURATION_MS = 450;

/** Drives the web app, and overrides API responses to force a screen's states. */
export class AppPage {
  constructor(
    private readonly page: Page,
    private readonly projectName: string,
  ) {}

  /** Stores the session of `account`: a created account, or the email of a seeded one. */
  async signIn(account: string | { token: string } = 'owner@tallyport.test'): Promise<void> {
    const { token } = typeof account === 'string' ? await createSession(account) : account;
    await this.page.addInitScript((sessionToken) => {
      // The marker keeps a later page load from undoing a sign-out.
      if (sessionStorage.getItem(sessionToken)) return;
      sessionStorage.setItem(sessionToken, 'stored');
      localStorage.setItem('session-token', sessionToken);
    }, token);
  }

  /** Loads the screen at `path`, which is relative to /app/. */
  async open(path = ''): Promise<void> {
    await this.page.goto(`/app/${path}`);
  }

  /** Leaves requests to `path` unanswered, for a loading state. */
  stallRequests(path: ApiPath): Promise<void> {
    return this.interceptRequests(path, () => {});
  }

  failRequests(path: ApiPath, status = 500, code = 'internal_error'): Promise<void> {
    return this.interceptRequests(path, (route) =>
      route.fulfill({ status, json: { code, detail: 'forced by the test', field_errors: [] } }),
    );
  }

  /** Replaces the server's JSON with the result of `transform`, for empty or extreme content. */
  transformResponses<Body>(path: ApiPath, transform: (body: Body) => Body): Promise<void> {
    return this.interceptRequests(path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transform(await response.json()) });
    });
  }

  /** Makes the API unreachable. The app's own scripts still load. */
  disconnectApi(): Promise<void> {
    return this.interceptRequests(/./, (route) => route.abort('internetdisconnected'));
  }

  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** Waits for `expectedText`, then writes screenshots/<project>/<name>.png. */
  async capture(name: string, expectedText?: string | RegExp): Promise<void> {
    if (expectedText) {
      await expect(
        this.page.getByText(expectedText).filter({ visible: true }).first(),
      ).toBeVisible();
    }
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({ path: `screenshots/${this.projectName}/${name}.png` });
  }

  /** Returns axe's serious and critical violations. */
  async listAccessibilityViolations(): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }

  async expectNoAccessibilityViolations(): Promise<void> {
    expect(await this.listAccessibilityViolations()).toEqual([]);
  }

  private async interceptRequests(
    path: ApiPath,
    handler: (route: Route) => unknown,
  ): Promise<void> {
    const matchesPath = (pathname: string) =>
      typeof path === 'string' ? pathname === path : path.test(pathname);
    await this.page.route(
      (url) => url.origin === getApiUrl() && matchesPath(url.pathname),
      handler,
    );
  }
}
