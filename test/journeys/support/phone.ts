import { expect } from "@playwright/test";

/** The app in a user's hand. Its finders see only the screen or sheet on top, as the user does. */
export function phoneOf(page, server, appUrl) {
  const onTop = (locator) => locator.and(page.locator(":visible:not([inert] *)"));
  const role = (kind, name) => onTop(page.getByRole(kind, { name, exact: true }));
  const stored = () => page.evaluate(() => ({ ...localStorage }));

  async function followServerClock() {
    const offset = server.runtime.clock() - Date.now();
    await page.addInitScript(shiftDate, offset);
    await page.evaluate(shiftDate, offset);
  }

  return {
    page,
    role,
    stored,
    button: (name) => role("button", name),
    field: (label) => role("textbox", label),
    text: (text) => onTop(page.getByText(text)),
    testId: (id) => onTop(page.getByTestId(id)),
    sheet: (title) => role("dialog", title),

    tap: (name) => role("button", name).click(),
    choose: (name) => role("radio", name).click(),
    goTo: (tab) => role("tab", tab).click(),
    fill: (label, text) => role("textbox", label).fill(text),
    search: (text) => role("searchbox").fill(text),

    /** Starts the app, signed in as `user` if one is given. */
    async open(user, path = "/") {
      await followServerClock();
      if (user) {
        await page.goto(`${appUrl}/metadata.json`);
        const session = JSON.stringify({ token: user.token, userId: user.id });
        await page.evaluate((secret) => localStorage.setItem("stand-in.session", secret), session);
      }
      await page.goto(appUrl + path);
    },

    /** Ends the app and starts it again, once the offline cache holds the given text. */
    async restart({ whenCached = "" } = {}) {
      await expect.poll(async () => (await stored())["homesum.cache"] ?? "").toContain(whenCached);
      await page.goto(appUrl);
    },

    /** Leaves the app in the background until `instant`, by the phone's clock and the server's. */
    async returnAt(instant) {
      const become = (state) =>
        page.evaluate((value) => {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        }, state);
      await become("hidden");
      server.setNow(instant);
      await followServerClock();
      await become("visible");
    },

    /** The app's own files stay within reach, as they would on a phone. */
    async setOffline(offline) {
      const appFiles = /^(?!.*\/api\/)/;
      if (offline)
        await page.route(appFiles, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      else await page.unroute(appFiles);
      await page.context().setOffline(offline);
    },
  };
}

/** Runs in the page. Playwright's own clock would also take over timers, and slow every animation. */
function shiftDate(offset) {
  globalThis.TrueDate ??= Date;
  const now = () => TrueDate.now() + offset;
  globalThis.Date = new Proxy(TrueDate, {
    construct: (target, given, made) =>
      Reflect.construct(target, given.length > 0 ? given : [now()], made),
    get: (target, name) => (name === "now" ? now : target[name]),
  });
}
