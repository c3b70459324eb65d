import { useEffect, useState } from 'react';

/** True while `active`, and for `ms` after it. */
export function useLingering(active: boolean, ms: number): boolean {
  const [wasActive, setWasActive] = useState(active);
  useEffect(() => {
    const timer = setTimeout(() => setWasActive(active), ms);
    return () => clearTimeout(timer);
  }, [active, ms]);
  return active || wasActive;
}
