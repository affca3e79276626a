import type { CzechCatalogue } from '../catalogueTypes';
import type { en } from '../en';
import { appearance } from './appearance';
import { backup } from './backup';
import { breedings } from './breedings';
import { calcium } from './calcium';
import { calendar } from './calendar';
import { checklist } from './checklist';
import { common } from './common';
import { dailyNotes } from './dailyNotes';
import { documents } from './documents';
import { events } from './events';
import { feeding } from './feeding';
import { foaling } from './foaling';
import { foalingWindow } from './foalingWindow';
import { foals } from './foals';
import { gestation } from './gestation';
import { growth } from './growth';
import { guides } from './guides';
import { guideTopics } from './guideTopics';
import { licences } from './licences';
import { log } from './log';
import { mare } from './mare';
import { names } from './names';
import { newborn } from './newborn';
import { notifications } from './notifications';
import { photos } from './photos';
import { plans } from './plans';
import { pregnancy } from './pregnancy';
import { premium } from './premium';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { sharing } from './sharing';
import { vet } from './vet';
import { wallpaper } from './wallpaper';
import { welcome } from './welcome';

export const cs: CzechCatalogue<typeof en> = {
  appearance,
  backup,
  breedings,
  calcium,
  calendar,
  checklist,
  common,
  dailyNotes,
  documents,
  events,
  feeding,
  foaling,
  foalingWindow,
  foals,
  gestation,
  growth,
  guides,
  guideTopics,
  licences,
  log,
  mare,
  names,
  newborn,
  notifications,
  photos,
  plans,
  pregnancy,
  premium,
  recovery,
  reminders,
  sharing,
  vet,
  wallpaper,
  welcome,
};
