/** Settles as `answer` does, or with `undefined` if that takes longer than `ms`. */
export function within<T>(ms: number, answer: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms);
    answer.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
