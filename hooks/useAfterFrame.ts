import { startTransition, useEffect, useState } from 'react';

/** Makes an update once the next frame is drawn, so that it cannot hold that frame up. */
export function afterFrame(update: () => void): void {
  requestAnimationFrame(() => setTimeout(() => startTransition(update)));
}

/** `value`, a frame late. With `useDeferredValue`, the work can still land in the same frame. */
export function useAfterFrame<Value>(value: Value): Value {
  const [late, setLate] = useState(value);
  useEffect(() => afterFrame(() => setLate(value)), [value]);
  return late;
}
