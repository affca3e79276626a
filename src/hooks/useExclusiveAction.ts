import { useRef, useState } from 'react';

import { type ActionFeedback, type BoundAction, useRunAction } from './useRunAction';

interface ExclusiveAction {
  readonly isBusy: boolean;
  readonly runExclusiveAction: (action: BoundAction) => Promise<void>;
}

/** Like `useRunAction`, but ignores a call while the previous action is running. */
export function useExclusiveAction(feedback: ActionFeedback): ExclusiveAction {
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runExclusiveAction(action: BoundAction): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    await runAction(action, feedback);
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runExclusiveAction };
}
