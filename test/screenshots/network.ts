import type { Page } from '@playwright/test';
import type { Group, GroupList } from '@/api/generated';

/**
 * Keeps requests whose path ends with `pathSuffix` pending until the app restarts. They are never
 * sent, so the request timeout cannot end a loading state while it is captured.
 */
export async function stallRequests(page: Page, pathSuffix: string): Promise<void> {
  await page.evaluate((suffix) => {
    window.XMLHttpRequest = class extends XMLHttpRequest {
      override open(method: string, url: string | URL) {
        super.open(method, url);
        if (new URL(url).pathname.endsWith(suffix)) this.send = () => {};
      }
    };
  }, pathSuffix);
}

/** Replaces each group in the response to `GET /groups` with the result of `mapGroup`. */
export async function replaceGroups(
  page: Page,
  mapGroup: (group: Group) => Group[],
): Promise<void> {
  await page.route('**/groups', async (route) => {
    const response = await route.fetch();
    const { groups }: GroupList = await response.json();
    await route.fulfill({ response, json: { groups: groups.flatMap(mapGroup) } });
  });
}
