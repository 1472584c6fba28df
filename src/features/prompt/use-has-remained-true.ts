import { useEffect, useState } from 'react';

/** Returns whether `condition` has been true, without a break, for `durationMs`. */
export function useHasRemainedTrue(condition: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const timeoutId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);

  return condition && hasElapsed;
}
