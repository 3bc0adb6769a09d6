// What the development stack and the benchmark share for running other programs.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export type Command = [program: string, ...args: string[]];

/** Rejects while the service is not ready. */
export type ReadinessCheck = () => Promise<unknown>;

const POLL_INTERVAL_MS = 100;
const REQUEST_TIMEOUT_MS = 5_000;

const formatCommand = (child: ChildProcess) => child.spawnargs.join(' ');

/** Resolves when `child` exits with code 0, and rejects on any other exit. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${formatCommand(child)} exited with code ${exitCode}.`);
}

export function createUrlCheck(url: string): ReadinessCheck {
  return async () => {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`${url} returned status ${response.status}.`);
  };
}

/** Repeats `checkReadiness` until it resolves. Rejects if `child` exits or `timeoutMs` passes first. */
export async function waitUntilReady(
  child: ChildProcess,
  checkReadiness: ReadinessCheck,
  timeoutMs: number,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      await checkReadiness();
      return;
    } catch (cause) {
      const hasExited = child.exitCode !== null || child.signalCode !== null;
      if (hasExited || Date.now() > deadlineMs) {
        throw new Error(`${formatCommand(child)} did not become ready.`, { cause });
      }
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
