import { FoalingScreen } from '@/screens/foaling/FoalingScreen';
import { FoalingTimesScreen } from '@/screens/foaling/FoalingTimesScreen';
import { BirthRecordScreen } from '@/screens/foals/BirthRecordScreen';
import { FoalScreen } from '@/screens/foals/FoalScreen';
import { OffspringScreen } from '@/screens/foals/OffspringScreen';
import { DARK_COLORS } from '@/theme/colors';

import { RISING_SCREEN_OPTIONS, Stack } from '../Stack';

/** The dark card background keeps a light frame from flashing during the transition. */
const DARK_SCREEN_OPTIONS = {
  ...RISING_SCREEN_OPTIONS,
  contentStyle: { backgroundColor: DARK_COLORS.background },
};

export const foalingScreens = (
  <>
    <Stack.Screen name="Foaling" component={FoalingScreen} options={DARK_SCREEN_OPTIONS} />
    <Stack.Screen
      name="FoalingTimes"
      component={FoalingTimesScreen}
      options={DARK_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="BirthRecord"
      component={BirthRecordScreen}
      options={RISING_SCREEN_OPTIONS}
    />
    <Stack.Screen name="Offspring" component={OffspringScreen} />
    <Stack.Screen name="Foal" component={FoalScreen} />
  </>
);
