import { useEffect, useEffectEvent, useState } from 'react';

/** Leaves a guarded screen in two steps: the exit is set, which lifts the guard, and then `onExit` navigates. */
export function useExit<Exit extends string>(
  onExit: (exit: Exit) => void,
): [Exit | null, (exit: Exit) => void] {
  const [exit, setExit] = useState<Exit | null>(null);
  const leave = useEffectEvent(onExit);
  useEffect(() => {
    if (exit) leave(exit);
  }, [exit]);
  return [exit, setExit];
}
