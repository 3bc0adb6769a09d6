/**
 * A fake of expo-task-manager. Install it with
 * `jest.mock('expo-task-manager', () => jest.requireActual('@/test/expo/fakeTaskManager'))`.
 */
type TaskEvent = { data: unknown; error: { message: string } | null };
type TaskExecutor = (event: TaskEvent) => Promise<unknown>;

const executorsByTaskName = new Map<string, TaskExecutor>();

export function defineTask(taskName: string, executor: TaskExecutor): void {
  executorsByTaskName.set(taskName, executor);
}

/** Invokes a defined task as the OS does, and resolves to its result. */
export function runTask(taskName: string, event: Partial<TaskEvent>): Promise<unknown> {
  const executor = executorsByTaskName.get(taskName);
  if (!executor) throw new Error(`Task ${taskName} is not defined`);
  return executor({ data: null, error: null, ...event });
}
