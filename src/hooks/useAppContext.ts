import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';
import type { AppContext } from '@/storage/appContext';

export const AppContextProvider = createContext<AppContext | undefined>(undefined);

export function useAppContext(): AppContext {
  const context = useContext(AppContextProvider);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}
