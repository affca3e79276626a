import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { FOAL_PATHS, MARE_IN_FOAL_PATHS, MARE_PATHS } from '@/theme/horsePaths';

export type HorseFigure = 'mare' | 'mareInFoal' | 'foal' | 'mareAndFoal';

/** The silhouettes of each figure, translated so that it is centred on x = 0 with hooves on y = 0. */
const FIGURE_LAYERS: Record<HorseFigure, { paths: string[]; transform: string }[]> = {
  mare: [{ paths: MARE_PATHS, transform: 'translate(-190 -300)' }],
  mareInFoal: [{ paths: MARE_IN_FOAL_PATHS, transform: 'translate(-190 -300)' }],
  foal: [{ paths: FOAL_PATHS, transform: 'scale(1.3) translate(-120 -300)' }],
  mareAndFoal: [
    { paths: MARE_PATHS, transform: 'translate(-95 -300)' },
    { paths: FOAL_PATHS, transform: 'translate(-42 -300) scale(-1 1)' },
  ],
};

interface HorsesProps {
  readonly figure: HorseFigure;
  readonly color: string;
  readonly centerX: number;
  readonly groundY: number;
  readonly scale: number;
}

/** An SVG group; render it inside an `Svg`. */
export function Horses({ figure, color, centerX, groundY, scale }: HorsesProps): ReactNode {
  return (
    <G fill={color} transform={`translate(${centerX} ${groundY}) scale(${scale})`}>
      {FIGURE_LAYERS[figure].map(({ paths, transform }) => (
        <G key={transform} transform={transform}>
          {paths.map((pathData, index) => (
            <Path key={index} d={pathData} />
          ))}
        </G>
      ))}
    </G>
  );
}
