import { useStore } from 'zustand';

import { getMareAccess, isPremium, type MareAccess } from '@/models/entitlement';
import type { Mare } from '@/models/mare';
import type { AppState } from '@/storage/appContext';

import { useAppContext } from './useAppContext';

/** `selector` must return a primitive or a value that is held in the store, not a new object. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppContext().store, selector);
}

export function useIsPremium(): boolean {
  return useAppState((state) => isPremium(state.entitlement));
}

export function useMareAccess(mare: Mare): MareAccess {
  return useAppState((state) => getMareAccess(state, mare));
}

export function useIsEditable(mare: Mare): boolean {
  return useMareAccess(mare) === 'editable';
}
