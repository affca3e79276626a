import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/theme/illustrationColors';

import { Horses } from '../art/Horses';

const { cream, straw, darkStraw, wood, darkWood, cocoa, sage, green } = ILLUSTRATION_COLORS;

const FLOWER_TRANSFORMS = ['translate(12 94)', 'translate(28 102) scale(0.8)', 'translate(128 97)'];
const SNOW_PATH = 'M8 30h.1M24 14h.1M12 70h.1M-12 48h.1M126 22h.1M134 56h.1M152 36h.1M108 10h.1';

export interface DrawingProps {
  readonly horseColor: string;
}

export function SpringMareDrawing({ horseColor }: DrawingProps): ReactNode {
  return (
    <>
      <Horses figure="mare" color={horseColor} centerX={70} groundY={106} scale={0.27} />
      {FLOWER_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M0 0v14" stroke={green} strokeWidth={1.5} />
          <Path d="M-3 0h6M0-3v6" stroke={cream} strokeWidth={4.5} />
          <Circle r={2} fill={darkStraw} />
        </G>
      ))}
    </>
  );
}

export function WinterMareDrawing({ horseColor }: DrawingProps): ReactNode {
  return (
    <>
      <Path d={SNOW_PATH} stroke={cream} strokeWidth={4} />
      <Horses figure="mareInFoal" color={horseColor} centerX={70} groundY={106} scale={0.29} />
      <Path d="M78 73c-15-9-6-18 0-10.5 6-7.5 15 1.5 0 10.5Z" fill={cream} />
    </>
  );
}

export function StableDrawing(): ReactNode {
  return (
    <>
      <Path d="M18 106V42L70 16l52 26v64Z" fill={darkWood} />
      <Path d="M11 45 70 15l59 30" stroke={cocoa} strokeWidth={7} />
      <Circle cx={70} cy={32} r={5} fill={straw} />
      <Rect x={30} y={45} width={80} height={61} rx={3} fill={straw} />
      <Path d="M31 104h78" stroke={darkStraw} strokeWidth={5} />
      <Horses figure="mareInFoal" color={cocoa} centerX={70} groundY={103} scale={0.19} />
    </>
  );
}

/** A stopwatch with its first 20 minutes marked. */
export function StopwatchDrawing(): ReactNode {
  return (
    <>
      <Path d="M63 15h14M70 15v10M101 34l5-5" stroke={wood} strokeWidth={6} />
      <Circle cx={70} cy={65} r={40} fill={cream} stroke={green} strokeWidth={6} />
      <Path d="M70 65V31a34 34 0 0 1 29.4 51Z" fill={straw} />
      <Path d="M37 65h4M99 65h4M70 94v4M70 32v4" stroke={sage} strokeWidth={2} />
      <Horses figure="foal" color={cocoa} centerX={70} groundY={87} scale={0.165} />
    </>
  );
}

export function NewbornDrawing({ horseColor }: DrawingProps): ReactNode {
  return <Horses figure="mareAndFoal" color={horseColor} centerX={70} groundY={106} scale={0.24} />;
}

/** Shows no foal, because this guide is also offered after a loss. */
export function RestingMareDrawing({ horseColor }: DrawingProps): ReactNode {
  return (
    <>
      <G transform="translate(128 0) scale(-1 1)">
        <Horses figure="mare" color={horseColor} centerX={64} groundY={106} scale={0.27} />
      </G>
      <Path d="M104 88q11-18 22 0" stroke={wood} strokeWidth={2} />
      <Path d="M103 88h24l-3 20h-18Z" fill={green} />
      <Path d="M115 103c-10-6-4-12 0-7 4-5 10 1 0 7Z" fill={cream} />
    </>
  );
}
