import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { listUrgentTimers } from '@/models/foalingTimers';

/** Returns the screens that a launch opens. A running timer opens above the tabs. */
export function useInitialState(): InitialState {
  const { services, store } = useAppContext();

  function listInitialRoutes(): InitialState['routes'] {
    const { loadStatus, mares, unreadableKeys } = store.getState();
    if (loadStatus !== 'ready') return [{ name: 'Recovery' }];
    if (mares.length === 0 && unreadableKeys.length === 0) return [{ name: 'Welcome' }];

    const [urgentTimer] = listUrgentTimers(mares, services.clock.getNow());
    if (!urgentTimer) return [{ name: 'Tabs' }];
    return [{ name: 'Tabs' }, { name: 'Foaling', params: { mareId: urgentTimer.mare.id } }];
  }

  const [initialState] = useState(() => ({ routes: listInitialRoutes() }));
  return initialState;
}
