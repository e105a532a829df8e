/** Runs each task alone, after those before it. */
export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

export function takeTurns(): InTurn {
  let queue: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  };
}
