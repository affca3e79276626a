import { MareDetailsScreen } from '@/screens/mare/MareDetailsScreen';
import { MareSwitcherScreen } from '@/screens/mare/MareSwitcherScreen';
import { VetScreen } from '@/screens/mare/VetScreen';
import { AddMareScreen } from '@/screens/onboarding/AddMareScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { BreedingFormScreen } from '@/screens/pregnancy/BreedingFormScreen';
import { BreedingsScreen } from '@/screens/pregnancy/BreedingsScreen';
import { EarlierPregnanciesScreen } from '@/screens/pregnancy/EarlierPregnanciesScreen';
import { EndPregnancyScreen } from '@/screens/pregnancy/EndPregnancyScreen';
import { PregnancyRecordScreen } from '@/screens/pregnancy/PregnancyRecordScreen';
import { RisksScreen } from '@/screens/pregnancy/RisksScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { EventFormScreen } from '@/screens/timeline/EventFormScreen';
import { EventScreen } from '@/screens/timeline/EventScreen';
import { ReminderFormScreen } from '@/screens/timeline/ReminderFormScreen';
import { FoalingWindowScreen } from '@/screens/window/FoalingWindowScreen';

import { RISING_SCREEN_OPTIONS, Stack } from '../Stack';
import { TabNavigator } from '../TabNavigator';

export const coreScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Recovery" component={RecoveryScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="FoalingWindow" component={FoalingWindowScreen} />
    <Stack.Screen name="Breedings" component={BreedingsScreen} />
    <Stack.Screen name="EarlierPregnancies" component={EarlierPregnanciesScreen} />
    <Stack.Screen name="PregnancyRecord" component={PregnancyRecordScreen} />
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Group screenOptions={RISING_SCREEN_OPTIONS}>
      <Stack.Screen name="MareSwitcher" component={MareSwitcherScreen} />
      <Stack.Screen name="AddMare" component={AddMareScreen} />
      <Stack.Screen name="MareDetails" component={MareDetailsScreen} />
      <Stack.Screen name="Vet" component={VetScreen} />
      <Stack.Screen name="BreedingForm" component={BreedingFormScreen} />
      <Stack.Screen name="Risks" component={RisksScreen} />
      <Stack.Screen name="EndPregnancy" component={EndPregnancyScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
      <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
    </Stack.Group>
  </>
);
