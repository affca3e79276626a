import { useNavigation } from '@react-navigation/native';

import { shareWatchTeamStatus } from '@/actions/sharing';
import { useIsPremium } from '@/hooks/useAppState';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

/** Returns a function that opens the share sheet with the status, or the Paywall on the free plan. */
export function useWatchTeamAction(mareId: string): () => Promise<void> {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { runExclusiveAction } = useExclusiveAction({ failureKey: 'sharing.errors.shareSheet' });

  return async () => {
    if (isPremium) await runExclusiveAction((context) => shareWatchTeamStatus(context, mareId));
    else navigation.navigate('Paywall', { reason: 'watchTeam' });
  };
}
