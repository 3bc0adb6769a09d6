import type { CheckInInput } from '@/services/checkIns/createCheckInsService';

import { GROUP_ID } from './builders';
import { runAndFlush, type TestApp } from './startApp';

/** Checks in to "Flat 4", by default without location, and flushes the promises of the send. */
export function checkIn(app: TestApp, input: Partial<CheckInInput> = {}): Promise<void> {
  return runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false, ...input }),
  );
}
