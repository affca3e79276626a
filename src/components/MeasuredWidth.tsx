import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

/** The content width of a card on the narrowest supported screen. */
const INITIAL_WIDTH = 254;

interface MeasuredWidthProps {
  readonly children: (width: number) => ReactNode;
}

/** Gives its own width to a drawing, so that the drawing's text keeps its size on every screen. */
export function MeasuredWidth({ children }: MeasuredWidthProps): ReactNode {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  return (
    // A hidden screen reports a width of 0.
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}>
      {children(width)}
    </View>
  );
}
