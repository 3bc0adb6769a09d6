import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import type { Account } from './accounts';
import { SHORT_TIMEOUT_API_PORT, TEST_PORTS } from './addresses';
import { createPhone, type Phone, type PhoneOptions } from './phone';

export { expect };

const OWN_HOSTS = [
  TEST_PORTS.api,
  SHORT_TIMEOUT_API_PORT,
  TEST_PORTS.pushRelay,
  TEST_PORTS.preview,
].map((port) => `localhost:${port}`);

type Fixtures = {
  /** Opens the app in a browser context of its own: signed in as `account`, or signed out. */
  openPhone(account: Account | null, options?: PhoneOptions): Promise<Phone>;
};

/** A test also fails if the app throws an uncaught error or contacts a host other than its server. */
export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const foreignUrls: string[] = [];
    const uncaughtErrors: string[] = [];

    function recordForeignUrl(url: string) {
      const { host } = new URL(url);
      if (host && !OWN_HOSTS.includes(host)) foreignUrls.push(url);
    }

    await provideFixture(async (account, options = {}) => {
      const context = await browser.newContext({ permissions: ['clipboard-write'] });
      contexts.push(context);
      context.on('request', (request) => recordForeignUrl(request.url()));
      context.on('page', (page) =>
        page.on('websocket', (socket) => recordForeignUrl(socket.url())),
      );
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      return createPhone(context, account, options);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect({ foreignUrls, uncaughtErrors }).toEqual({ foreignUrls: [], uncaughtErrors: [] });
  },
});
