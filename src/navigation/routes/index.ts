import type { NavigatorScreenParams } from '@react-navigation/native';

import type { PremiumFeature } from '@/models/entitlement';
import type { VetPromptReason } from '@/models/milkCalcium';

import type { BackupRoutes } from './backup';
import type { GuideRoutes } from './guides';
import type { NameRoutes } from './names';
import type { MareParams, PregnancyParams } from './params';
import type { SharingRoutes } from './sharing';

export type TimelineView = 'events' | 'calendar' | 'reminders';
export type PaywallReason = PremiumFeature | 'addMare' | 'unarchive' | 'readOnly' | 'general';

export type TabRoutes = {
  Today: undefined;
  Timeline: { view: TimelineView } | undefined;
  Log: undefined;
  Guides: undefined;
  Mare: undefined;
};

type CoreRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recovery: undefined;
  Appearance: undefined;
  MareSwitcher: undefined;
  AddMare: undefined;
  MareDetails: MareParams;
  Vet: MareParams;
  FoalingWindow: MareParams;
  Breedings: MareParams;
  BreedingForm: MareParams & { breedingId?: string };
  Risks: MareParams;
  EndPregnancy: MareParams;
  EarlierPregnancies: MareParams;
  PregnancyRecord: PregnancyParams;
  Event: MareParams & { eventId: string };
  EventForm: MareParams & { eventId?: string };
  ReminderForm: MareParams & { reminderId?: string };
  NotificationSettings: undefined;
};

type PlanRoutes = {
  Plan: undefined;
  SlotCode: undefined;
  EditableMares: undefined;
  Wallpaper: MareParams;
  /** `mareId` identifies the mare to unarchive after a purchase. */
  Paywall: { reason: PaywallReason; mareId?: string };
};

type LogRoutes = {
  QuickLog: MareParams & { entryId?: string };
  VetPrompt: MareParams & { reasons: VetPromptReason[] };
  PregnancyLog: PregnancyParams;
};

type FoalingRoutes = {
  Foaling: MareParams;
  FoalingTimes: MareParams;
  BirthRecord: PregnancyParams & { foalId?: string };
  Offspring: MareParams;
  Foal: PregnancyParams & { foalId: string };
};

export type StackRoutes = CoreRoutes &
  PlanRoutes &
  LogRoutes &
  FoalingRoutes &
  NameRoutes &
  BackupRoutes &
  SharingRoutes &
  GuideRoutes;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges the declaration.
    interface RootParamList extends StackRoutes {}
  }
}
