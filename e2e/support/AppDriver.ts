import type {Page} from '@playwright/test';

const START_TIME = new Date('2027-03-13T15:00:00-05:00');
const FRAME_MS = 16;
const FLING_TIMEOUT_MS = 150;

/** Drives the preview as a user does. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly defaultParameters: Record<string, string>,
  ) {}

  /**
   * Opens the preview with the given URL parameters. Unless `clock` is "system", the app's clock stands still
   * between calls of `advanceTime`, so that times on screen are exact however slow the machine is.
   */
  async openApp(parameters: Record<string, string> = {}) {
    await this.page.goto(
      `/?${new URLSearchParams({clock: START_TIME.toISOString(), ...this.defaultParameters, ...parameters})}`,
    );
    await this.page.getByRole('heading').first().waitFor();
  }

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, {name, exact: true});
  }

  /** Matches visible text only, because covered screens stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  async tapControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.getControl(name, role).tap();
  }

  async typeText(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async advanceTime(durationMs: number) {
    await this.page.evaluate(detail => dispatchEvent(new CustomEvent('advance-time', {detail})), durationMs);
  }

  /** Covers the bottom of the window, and pads the app as KeyboardAvoidingView does on a phone. */
  async showKeyboard(height: number) {
    await this.page.getByTestId('keyboard-avoiding-view').evaluate((view, borderHeight) => {
      view.style.borderBottom = `${borderHeight}px solid gray`;
    }, height);
  }

  /** Starts a fault, or ends it with null, without a reload. */
  async setFault(fault: string | null) {
    const url = new URL(this.page.url());
    url.searchParams.set('fault', fault ?? '');
    await this.page.evaluate(href => history.replaceState(null, '', href), url.href);
  }

  /** Drags one finger between two viewport positions, with real touch events. */
  async dragFinger(from, to, stepCount = 10) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{x: from.x, y: from.y}],
    });
    for (let step = 1; step <= stepCount; step++) {
      const progress = step / stepCount;
      const position = {x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress};
      await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [position]});
      await this.page.waitForTimeout(FRAME_MS);
    }
    // Chromium treats a release in motion as a fling, and would spend the next tap on stopping it.
    await this.page.waitForTimeout(FLING_TIMEOUT_MS);
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
    await session.detach();
  }
}
