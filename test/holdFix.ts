import type { LocationFix } from '@/adapters/types';

import { buildFix } from './builders';
import { runAndFlush, type TestApp } from './startApp';

/** Keeps requests for a fix waiting, and returns a function that answers them. */
export function holdFix(app: TestApp): () => Promise<void> {
  let resolveFix = (_fix: LocationFix) => {};
  app.adapters.location.getCurrentFix.mockReturnValue(
    new Promise((resolve) => (resolveFix = resolve)),
  );
  return () => runAndFlush(() => resolveFix(buildFix()));
}
