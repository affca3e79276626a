import { EditableMaresScreen } from '@/screens/plans/EditableMaresScreen';
import { PaywallScreen } from '@/screens/plans/PaywallScreen';
import { PlanScreen } from '@/screens/plans/PlanScreen';
import { SlotCodeScreen } from '@/screens/plans/SlotCodeScreen';
import { WallpaperScreen } from '@/screens/settings/WallpaperScreen';

import { RISING_SCREEN_OPTIONS, Stack } from '../Stack';

export const planScreens = (
  <>
    <Stack.Screen name="Plan" component={PlanScreen} />
    <Stack.Group screenOptions={RISING_SCREEN_OPTIONS}>
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="SlotCode" component={SlotCodeScreen} />
      <Stack.Screen name="EditableMares" component={EditableMaresScreen} />
      <Stack.Screen name="Wallpaper" component={WallpaperScreen} />
    </Stack.Group>
  </>
);
