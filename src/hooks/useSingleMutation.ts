import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useRef } from 'react';

/** A mutation that ignores calls while it runs. `isPending` reaches a button too late to stop a quick double tap. */
export function useSingleMutation<Data, Input>(
  options: UseMutationOptions<Data, Error, Input>,
): Omit<UseMutationResult<Data, Error, Input>, 'mutate' | 'mutateAsync'> & {
  mutate: (input: Input) => void;
} {
  const { mutateAsync, ...mutation } = useMutation(options);
  const isRunning = useRef(false);

  function mutate(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    // A failure shows in the mutation's state.
    void mutateAsync(input)
      .catch(noop)
      .then(() => (isRunning.current = false));
  }

  return { ...mutation, mutate };
}
