import badger from '@iconify-icons/fluent-emoji-flat/badger';
import beaver from '@iconify-icons/fluent-emoji-flat/beaver';
import cat from '@iconify-icons/fluent-emoji-flat/cat';
import chipmunk from '@iconify-icons/fluent-emoji-flat/chipmunk';
import dog from '@iconify-icons/fluent-emoji-flat/dog';
import ewe from '@iconify-icons/fluent-emoji-flat/ewe';
import goat from '@iconify-icons/fluent-emoji-flat/goat';
import hedgehog from '@iconify-icons/fluent-emoji-flat/hedgehog';
import honeybee from '@iconify-icons/fluent-emoji-flat/honeybee';
import mouse from '@iconify-icons/fluent-emoji-flat/mouse';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit';
import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import type { Animal } from '@/models/growth';

const ANIMAL_ICONS = {
  honeybee,
  mouse,
  chipmunk,
  hedgehog,
  rabbit,
  cat,
  badger,
  beaver,
  dog,
  goat,
  ewe,
};
const FILL_COLOR_PATTERN = /fill="#\w+"/g;

interface AnimalFigureProps {
  readonly animal: Animal;
  readonly size: number;
  /** Replaces every colour of the drawing. */
  readonly silhouetteColor?: string;
}

export function AnimalFigure({ animal, size, silhouetteColor }: AnimalFigureProps): ReactNode {
  const { body, width, height } = ANIMAL_ICONS[animal];
  const shapes = silhouetteColor
    ? body.replace(FILL_COLOR_PATTERN, `fill="${silhouetteColor}"`)
    : body;
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 ${width} ${height}">${shapes}</svg>`}
      width={size}
      height={size}
    />
  );
}
