/** Holds the abort controller of each cancellable task, by name. A name has at most one live run. */
export class TaskRegistry {
  private readonly controllers = new Map<string, AbortController>();

  /** Aborts the previous run of the task `name`, and returns the signal for a new one. */
  startTask(name: string): AbortSignal {
    this.abortTask(name);
    const controller = new AbortController();
    this.controllers.set(name, controller);
    return controller.signal;
  }

  abortTask(name: string): void {
    this.controllers.get(name)?.abort();
  }

  abortAllTasks(): void {
    this.controllers.forEach((controller) => controller.abort());
  }
}
