import { appearance } from './appearance';
import { breedings } from './breedings';
import { calcium } from './calcium';
import { calendar } from './calendar';
import { common } from './common';
import { events } from './events';
import { foaling } from './foaling';
import { foalingWindow } from './foalingWindow';
import { foals } from './foals';
import { gestation } from './gestation';
import { log } from './log';
import { mare } from './mare';
import { newborn } from './newborn';
import { notifications } from './notifications';
import { plans } from './plans';
import { pregnancy } from './pregnancy';
import { premium } from './premium';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { vet } from './vet';
import { wallpaper } from './wallpaper';
import { welcome } from './welcome';

export const en = {
  appearance,
  breedings,
  calcium,
  calendar,
  common,
  events,
  foaling,
  foalingWindow,
  foals,
  gestation,
  log,
  mare,
  newborn,
  notifications,
  plans,
  pregnancy,
  premium,
  recovery,
  reminders,
  vet,
  wallpaper,
  welcome,
};
