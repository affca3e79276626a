import { appearance } from './appearance';
import { breedings } from './breedings';
import { calendar } from './calendar';
import { common } from './common';
import { events } from './events';
import { foalingWindow } from './foalingWindow';
import { gestation } from './gestation';
import { mare } from './mare';
import { notifications } from './notifications';
import { pregnancy } from './pregnancy';
import { premium } from './premium';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { vet } from './vet';
import { welcome } from './welcome';

export const en = {
  appearance,
  breedings,
  calendar,
  common,
  events,
  foalingWindow,
  gestation,
  mare,
  notifications,
  pregnancy,
  premium,
  recovery,
  reminders,
  vet,
  welcome,
};
