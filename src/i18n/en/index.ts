import { appearance } from './appearance';
import { breedings } from './breedings';
import { common } from './common';
import { events } from './events';
import { foalingWindow } from './foalingWindow';
import { gestation } from './gestation';
import { mare } from './mare';
import { pregnancy } from './pregnancy';
import { premium } from './premium';
import { recovery } from './recovery';
import { vet } from './vet';
import { welcome } from './welcome';

export const en = {
  appearance,
  breedings,
  common,
  events,
  foalingWindow,
  gestation,
  mare,
  pregnancy,
  premium,
  recovery,
  vet,
  welcome,
};
