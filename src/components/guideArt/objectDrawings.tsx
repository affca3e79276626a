import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS } from '@/theme/illustrationColors';

const {
  cream,
  sand,
  straw,
  darkStraw,
  wood,
  cocoa,
  charcoal,
  steel,
  glass,
  sage,
  green,
  red,
  darkRed,
} = ILLUSTRATION_COLORS;

export function ChecklistDrawing(): ReactNode {
  return (
    <>
      <G transform="rotate(-5 48 104)">
        <Rect x={20} y={24} width={60} height={82} rx={7} fill={wood} />
        <Rect x={25} y={32} width={50} height={69} rx={3} fill={cream} />
        <Rect x={38} y={19} width={24} height={15} rx={5} fill={steel} />
        <Path d="M31 48l4 4 7-8M31 65l4 4 7-8" stroke={green} strokeWidth={3} />
        <Circle cx={36} cy={83} r={4.5} stroke={steel} strokeWidth={2} />
        <Path d="M48 49h20M48 66h15M48 83h18" stroke={sand} strokeWidth={4} />
      </G>
      <Path d="M88 72v-8h20v8" stroke={wood} strokeWidth={4} />
      <Rect x={70} y={70} width={56} height={38} rx={7} fill={green} />
      <Path d="M98 81v16M90 89h16" stroke={cream} strokeWidth={6} />
    </>
  );
}

export function FeedDrawing(): ReactNode {
  return (
    <>
      <Rect x={26} y={36} width={54} height={34} rx={7} fill={darkStraw} />
      <Path d="M32 46h6M48 52h12M32 60h5M68 45h7M50 43h7M69 58h5" stroke={straw} strokeWidth={2} />
      <Rect x={12} y={68} width={70} height={38} rx={7} fill={straw} />
      <Path
        d="M18 79h8M38 86h16M19 95h6M41 77h9M39 97h10M68 80h8"
        stroke={darkStraw}
        strokeWidth={2}
      />
      <Path d="M42 37v30M64 37v30M32 69v36M62 69v36" stroke={wood} strokeWidth={2} />
      <Ellipse cx={101} cy={70} rx={20} ry={10} fill={sand} />
      <Circle cx={108} cy={58} r={8} fill={sage} />
      <Path d="M108 51l2-5" stroke={wood} strokeWidth={2} />
      <Path d="M78 71h46l-6 37H84Z" fill={green} />
      <Path d="M77 71h48M82 76q19 26 38 0" stroke={sage} strokeWidth={3} />
    </>
  );
}

export function TwinScanDrawing(): ReactNode {
  return (
    <>
      <Path d="M63 92h14v10h13v5H50v-5h13Z" fill={steel} />
      <Rect x={20} y={20} width={100} height={74} rx={9} fill={cream} />
      <Rect x={25} y={25} width={90} height={62} rx={5} fill={charcoal} />
      <Path d="M61 30h18l29 40q-38 24-76 0Z" fill={steel} />
      <Path
        d="M56 43q14 5 28 0M44 70q26 13 52 0"
        stroke={glass}
        strokeWidth={1.5}
        strokeDasharray={[3, 4]}
      />
      <Circle cx={59} cy={60} r={9} fill={charcoal} stroke={cream} strokeWidth={1.5} />
      <Circle cx={81} cy={61} r={8} fill={charcoal} stroke={cream} strokeWidth={1.5} />
    </>
  );
}

export function StethoscopeDrawing(): ReactNode {
  return (
    <>
      <Path d="M28 24q-8 0-7 12l1 10M48 24q8 0 7 12l-1 10" stroke={steel} strokeWidth={4} />
      <Path d="M28 24h1M47 24h1" stroke={wood} strokeWidth={7} />
      <Path d="M22 46c2 26 30 26 32 0M38 66v16c0 28 42 28 42 0v-8" stroke={green} strokeWidth={6} />
      <Circle cx={80} cy={64} r={13} fill={steel} />
      <Circle cx={80} cy={64} r={7} fill={cream} />
      <G transform="rotate(10 110 66)">
        <Path d="M110 30v60" stroke={cream} strokeWidth={14} />
        <Circle cx={110} cy={94} r={11} fill={cream} />
        <Path d="M110 48v44" stroke={red} strokeWidth={4} />
        <Circle cx={110} cy={94} r={6} fill={red} />
        <Path d="M107 33h6M107 40h6" stroke={steel} strokeWidth={1.5} />
      </G>
    </>
  );
}

export function MilkTestDrawing(): ReactNode {
  return (
    <>
      <Path
        d="M32 44c10 15 17 23 17 33a17 17 0 0 1-34 0c0-10 7-18 17-33Z"
        fill={cream}
        stroke={sand}
        strokeWidth={2}
      />
      <Path d="M23 77q0 8 7 10" stroke={sand} strokeWidth={2.5} />
      <Path d="M61 24h24v70a12 12 0 0 1-24 0Z" fill={glass} stroke={steel} strokeWidth={2} />
      <Path d="M65 52h16v42a8 8 0 0 1-16 0Z" fill={cream} />
      <Path d="M78 42h7M78 56h7M78 70h7M78 84h7" stroke={steel} strokeWidth={2} />
      <Rect x={57} y={17} width={32} height={12} rx={4} fill={green} />
      <G transform="rotate(9 108 106)">
        <Rect
          x={98}
          y={32}
          width={17}
          height={74}
          rx={3}
          fill={cream}
          stroke={sand}
          strokeWidth={2}
        />
        {[green, sage, straw, wood].map((color, index) => (
          <Rect
            key={color}
            x={101}
            y={36 + 14 * index}
            width={11}
            height={11}
            rx={2}
            fill={color}
          />
        ))}
      </G>
    </>
  );
}

const SAC_PATH = 'M0-34c16 0 26 20 26 38C26 20 15 30 0 30S-26 20-26 4c0-18 10-38 26-38Z';

/** A white sac with two hooves inside, beside a red bag. */
export function SacComparisonDrawing(): ReactNode {
  return (
    <>
      <G transform="translate(39 58)">
        <Path d={SAC_PATH} fill={cream} stroke={glass} strokeWidth={3} />
        <Path d="M-7-20V8M8-20V-2" stroke={sand} strokeWidth={8} />
        <Path d="M-11 8h8l2 9h-12ZM4-2h8l2 9H2Z" fill={cocoa} opacity={0.6} />
        <Circle cy={36} r={11} fill={green} stroke={cream} strokeWidth={2} />
        <Path d="M-5 36l4 4 6-8" stroke={cream} strokeWidth={2.5} />
      </G>
      <G transform="translate(101 58)">
        <Path d={SAC_PATH} fill={darkRed} stroke={red} strokeWidth={3} />
        <Path d="M0 2V-20M0 2l15-9M0 2l12 14M0 2l-13 13M0 2l-15-9" stroke={red} strokeWidth={3} />
        <Circle cy={36} r={11} fill={red} stroke={cream} strokeWidth={2} />
        <Path d="M0 30.5v6M0 41.5v.1" stroke={cream} strokeWidth={3} />
      </G>
    </>
  );
}
