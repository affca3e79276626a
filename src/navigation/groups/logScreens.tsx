import { PregnancyLogScreen } from '@/screens/log/PregnancyLogScreen';
import { QuickLogScreen } from '@/screens/log/QuickLogScreen';
import { VetPromptScreen } from '@/screens/log/VetPromptScreen';

import { RISING_SCREEN_OPTIONS, Stack } from '../Stack';

export const logScreens = (
  <>
    <Stack.Screen name="QuickLog" component={QuickLogScreen} options={RISING_SCREEN_OPTIONS} />
    <Stack.Screen name="VetPrompt" component={VetPromptScreen} options={RISING_SCREEN_OPTIONS} />
    <Stack.Screen name="PregnancyLog" component={PregnancyLogScreen} />
  </>
);
