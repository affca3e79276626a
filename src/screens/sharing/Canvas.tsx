// A fixed layout in design units that ignores the phone's theme and text size.
import { createContext, type ReactNode, type Ref, useContext } from 'react';
import {
  StyleSheet,
  type TextProps,
  type TextStyle,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { LIGHT_THEME, ThemeContext, useTheme } from '@/theme/ThemeContext';
import { FONT_FAMILIES } from '@/theme/typography';

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'aspectRatio']);
const LINE_HEIGHT_RATIO = 1.28;

/** Points per design unit. */
export const CanvasScaleContext = createContext(1);

function useScaledStyle<Style extends ViewStyle | TextStyle>(style: Style): Style {
  const scale = useContext(CanvasScaleContext);
  const entries = Object.entries(style).map(([property, value]: [string, unknown]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries) as Style;
}

/** A `View` whose style is in design units. */
export function CanvasView({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={useScaledStyle({ ...StyleSheet.flatten(style) })} />;
}

interface CanvasTextProps extends TextProps {
  readonly size: number;
  readonly font?: keyof typeof FONT_FAMILIES;
  readonly color?: ColorName;
  readonly align?: TextStyle['textAlign'];
}

/** Text whose size and style are in design units. */
export function CanvasText({
  size,
  font = 'regular',
  align = 'center',
  style,
  ...textProps
}: CanvasTextProps): ReactNode {
  const scaledStyle = useScaledStyle({
    fontFamily: FONT_FAMILIES[font],
    fontSize: size,
    lineHeight: size * LINE_HEIGHT_RATIO,
    textAlign: align,
    ...StyleSheet.flatten(style),
  });
  return <AppText {...textProps} allowFontScaling={false} style={scaledStyle} />;
}

export function CanvasOverline(props: Omit<CanvasTextProps, 'font' | 'style'>): ReactNode {
  const style = { letterSpacing: props.size * 0.12, textTransform: 'uppercase' } as const;
  return <CanvasText color="windowText" {...props} font="semibold" style={style} />;
}

interface CanvasProps {
  readonly designSize: { readonly width: number; readonly height: number };
  /** The width on the screen, in points. */
  readonly width: number;
  /** The width of the layout, in points. A capture has this size, however small the preview is. */
  readonly layoutWidth?: number;
  readonly captureRef?: Ref<View>;
  readonly children: ReactNode;
}

export function Canvas({
  designSize,
  width,
  layoutWidth = Math.max(width, designSize.width),
  captureRef,
  children,
}: CanvasProps): ReactNode {
  const { colors } = useTheme();
  const heightRatio = designSize.height / designSize.width;
  const layoutSize = { width: layoutWidth, height: layoutWidth * heightRatio };
  const borderRadius = Math.max(6, width / 30);

  return (
    <View style={[styles.frame, { width, height: width * heightRatio, borderRadius }]}>
      <View style={[styles.scaler, layoutSize, { transform: [{ scale: width / layoutWidth }] }]}>
        <View
          ref={captureRef}
          collapsable={false}
          style={[styles.page, layoutSize]}
          testID="canvas"
        >
          <ThemeContext value={LIGHT_THEME}>
            <CanvasScaleContext value={layoutWidth / designSize.width}>
              {children}
            </CanvasScaleContext>
          </ThemeContext>
        </View>
      </View>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderRadius, borderColor: colors.border },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  scaler: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  page: { backgroundColor: LIGHT_THEME.colors.background, overflow: 'hidden' },
  outline: { borderWidth: 1, pointerEvents: 'none' },
});
