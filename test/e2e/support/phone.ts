import type { BrowserContext, Page } from '@playwright/test';
import { getMe } from '@/api/generated';
import type { PhoneState } from '@/dev/phone/phoneStore';
import type { Account } from './accounts';
import { PREVIEW_URL, SHORT_TIMEOUT_API_PORT, TEST_PORTS } from './addresses';

export type PhoneOptions = Partial<PhoneState> & {
  /** Location checks requested from this phone expire after `SHORT_CHECK_TIMEOUT_SECONDS`. */
  hasShortCheckTimeout?: boolean;
};

export const PHONE_SIZES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Hands the app the account's existing session, since an address gets one code every 30 s. */
async function signIn(page: Page, { email, token, client }: Account) {
  const { data: user, headers } = await getMe({ client });
  await page.route('**/auth/verify', (route) =>
    route.fulfill({
      json: { token, user },
      headers: {
        'Porchlight-Server-Time': headers['porchlight-server-time'],
        'Access-Control-Allow-Origin': PREVIEW_URL,
        'Access-Control-Expose-Headers': '*',
      },
    }),
  );
  await page.evaluate((address) => window.simulatedPhone.signIn(address, '000000'), email);
  await page.unroute('**/auth/verify');
}

function waitForPushRegistration(page: Page) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/push-registration') && response.request().method() === 'PUT',
  );
}

export async function createPhone(
  context: BrowserContext,
  account: Account | null,
  { hasShortCheckTimeout, ...initialState }: PhoneOptions,
) {
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);

  const phone = {
    page,
    signIn: (accountToUse: Account) => signIn(page, accountToUse),
    getState: () => page.evaluate(() => window.simulatedPhone.store.getState()),
    setState: (state: Partial<PhoneState>) =>
      page.evaluate((changes) => window.simulatedPhone.store.setState(changes), state),
    async resize({ viewport, insets }: typeof PHONE_SIZES.regular) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    },
    /** Kills the app and launches it again. Storage and the phone's state are kept. */
    restartApp: () => page.reload(),
    openUrl: (url: string) => page.evaluate((link) => window.simulatedPhone.openUrl(link), url),
    /** Waits for a notification of `pushType`, then unlocks the phone and taps it. */
    async tapNotification(pushType: string) {
      const payload = await page.waitForFunction(
        (type) =>
          window.simulatedPhone.store
            .getState()
            .notifications.find((shown) => shown.payload.type === type)?.payload,
        pushType,
      );
      await page.evaluate(
        (found) => found && window.simulatedPhone.tapNotification(found),
        payload,
      );
    },
    /** Everything that the app has stored, as one string. */
    readStorage: () =>
      page.evaluate(() =>
        JSON.stringify(Object.entries(sessionStorage).filter(([key]) => key !== 'phone')),
      ),
  };

  const apiPort = hasShortCheckTimeout ? SHORT_TIMEOUT_API_PORT : TEST_PORTS.api;
  await phone.resize(PHONE_SIZES.regular);
  await page.goto(
    `${PREVIEW_URL}/?view=phone&apiPort=${apiPort}&pushRelayPort=${TEST_PORTS.pushRelay}`,
  );
  const { isOffline = false, isLocked = false, ...stateBeforeSignIn } = initialState;
  await phone.setState(stateBeforeSignIn);
  if (account) {
    const canReceivePush = initialState.notificationPermission !== 'denied';
    await Promise.all([canReceivePush && waitForPushRegistration(page), signIn(page, account)]);
  }
  await phone.setState({ isOffline, isLocked });
  return phone;
}
