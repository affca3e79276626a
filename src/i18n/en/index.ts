import { appearance } from './appearance';
import { breedings } from './breedings';
import { calcium } from './calcium';
import { calendar } from './calendar';
import { common } from './common';
import { events } from './events';
import { foalingWindow } from './foalingWindow';
import { gestation } from './gestation';
import { log } from './log';
import { mare } from './mare';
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
  foalingWindow,
  gestation,
  log,
  mare,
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
