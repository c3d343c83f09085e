export interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = tail.then(task);
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
