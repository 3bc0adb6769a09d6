import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createUrlCheck, waitForSuccess, waitUntilReady, type Command } from './commands';

type Environment = Record<string, string>;

const START_TIMEOUT_MS = 10 * 60_000;

// Without these, the Expo CLI asks its hosted service about the account and package versions.
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

/** Ends every child process, then this process with `exitCode`. */
async function stopAll(exitCode: number): Promise<never> {
  isStopping = true;
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill('SIGTERM');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));

function spawnWithPrefix(name: string, [command, ...args]: Command, env: Environment) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => line && console.log(`[${name}] ${line}`));
  }
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

/** Starts a long-running process. If it exits, everything else is stopped too. */
export function startProcess(name: string, command: Command, env: Environment = {}): ChildProcess {
  return spawnWithPrefix(name, command, env).on('exit', (exitCode) => {
    if (isStopping) return;
    console.error(`${name} exited with code ${exitCode}.`);
    void stopAll(1);
  });
}

/** Runs a process to its end, and rejects unless it succeeds. */
export function runProcess(name: string, command: Command, env: Environment = {}): Promise<void> {
  return waitForSuccess(spawnWithPrefix(name, command, env));
}

export function waitForUrl(child: ChildProcess, url: string): Promise<void> {
  return waitUntilReady(child, createUrlCheck(url), START_TIMEOUT_MS);
}

/** Runs `main`. A failure prints its one-line message and stops every child process. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    // Stopping ends the child processes, which fails whatever was waiting for them.
    if (isStopping) return;
    console.error(error.message);
    return stopAll(1);
  });
}
