import { render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from './DoubleTapGuard';

describe('DoubleTapGuard', () => {
  it.each([
    ['absorbs a tap 150 ms later on the same spot', { timestamp: 150, pageY: 305 }, true],
    ['passes a tap 500 ms later on the same spot', { timestamp: 500, pageY: 300 }, false],
    ['passes a tap 150 ms later on another button', { timestamp: 150, pageY: 380 }, false],
  ])('%s', (_description, secondTouch, expectedCapture) => {
    render(<DoubleTapGuard />);
    const startTouch = (touch) =>
      screen.root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, ...touch } });

    startTouch({ timestamp: 0, pageY: 300 });

    expect(startTouch(secondTouch)).toBe(expectedCapture);
  });
});
