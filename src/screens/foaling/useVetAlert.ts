import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useAppContext';

/** Vibrates and speaks `message` whenever a vet prompt appears or changes. */
export function useVetAlert(message: string | undefined): void {
  const { device } = useServices();
  useEffect(() => {
    if (!message) return;
    device.playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(message);
  }, [device, message]);
}
