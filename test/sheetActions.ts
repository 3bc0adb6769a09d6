import { pressButton } from './pressButton';
import { advanceTime } from './startApp';

/** A sheet has no layout under Jest, so its closing animation never finishes. */
export const BEHIND_SHEET = { includeHiddenElements: true };

/** A sheet mounts on the animation frame after the press that opens it. */
export async function openSheet(buttonName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(100);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await pressButton(digit);
  await pressButton('Confirm PIN');
}
