import { GrowthScreen } from '@/screens/growth/GrowthScreen';
import { ChecklistScreen } from '@/screens/guides/ChecklistScreen';
import { FeedingScreen } from '@/screens/guides/FeedingScreen';
import { GuideTopicScreen } from '@/screens/guides/GuideTopicScreen';
import { LicencesScreen } from '@/screens/licences/LicencesScreen';
import { PackageLicenceScreen } from '@/screens/licences/PackageLicenceScreen';
import { PackagesScreen } from '@/screens/licences/PackagesScreen';

import { Stack } from '../Stack';

/** From iOS 26 a swipe anywhere goes back by default, which would compete with the turntable. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export const guideScreens = (
  <>
    <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
    <Stack.Screen name="Checklist" component={ChecklistScreen} />
    <Stack.Screen name="Feeding" component={FeedingScreen} />
    <Stack.Screen name="Growth" component={GrowthScreen} options={EDGE_SWIPE_OPTIONS} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="Packages" component={PackagesScreen} />
    <Stack.Screen name="PackageLicence" component={PackageLicenceScreen} />
  </>
);
