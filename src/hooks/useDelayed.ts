import { useEffect, useState } from 'react';

/** `value` as it was `ms` ago, and `initial` before that. */
export function useDelayed<Value>(value: Value, ms: number, initial: Value = value): Value {
  const [delayed, setDelayed] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setDelayed(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return delayed;
}
