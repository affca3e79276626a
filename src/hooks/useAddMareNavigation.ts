import { useNavigation } from '@react-navigation/native';

import { hasFreeSlot } from '@/models/entitlement';

import { useAppState } from './useAppState';

/** Returns a function that opens Add mare, or the Paywall when the plan's slots are full. */
export function useAddMareNavigation(): () => void {
  const navigation = useNavigation();
  const canAddMare = useAppState(hasFreeSlot);
  return () => {
    if (canAddMare) navigation.navigate('AddMare');
    else navigation.navigate('Paywall', { reason: 'addMare' });
  };
}
