/** A failure whose `message` is written for the user and shown unchanged. */
export class UserFacingError extends Error {}

/** Logs the error's name and message only: its other fields can hold tokens and coordinates. */
export function logError(operation: string, error: unknown): void {
  const description = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  console.warn(`${operation} failed: ${description}`);
}

/** Awaits a step whose failure must not stop the caller, and logs its rejection. */
export async function runLogged(operation: string, task: Promise<unknown>): Promise<void> {
  try {
    await task;
  } catch (error) {
    logError(operation, error);
  }
}

/** Logs the rejection of a task that no caller awaits. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  void runLogged(operation, task);
}
