import { useRef, useState } from 'react';

import { type BoundAction, useRunAction } from '@/hooks/useRunAction';
import type { TranslationKey } from '@/i18n/translator';

interface ShareAction {
  readonly isBusy: boolean;
  readonly runShareAction: (action: BoundAction) => Promise<void>;
}

/**
 * Runs one action at a time, because Android rejects a second share sheet. It confirms nothing on
 * success, because neither platform reports whether the user sent anything.
 */
export function useShareAction(failureKey: TranslationKey): ShareAction {
  const runAction = useRunAction();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runShareAction(action: BoundAction): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    await runAction(action, { failureKey });
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runShareAction };
}
