import { openGroup, openMember } from './groupScreen';
import type { Phone } from './phone';

/** Opens a member of "Flat 4" from the home screen. */
export async function openFlatmate(phone: Phone, name: string): Promise<void> {
  await openGroup(phone, 'Flat 4');
  await openMember(phone, name);
  await phone.page.getByRole('heading', { name: 'Check-in history' }).waitFor();
}

export function requestCheck({ page }: Phone): Promise<void> {
  return page.getByRole('button', { name: 'Request location check' }).click();
}

/** Earlier screens of the stack stay in the page, hidden, with banners of their own. */
export function getVisibleText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
