import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, Text, View } from 'react-native';

import { PinchZoomView } from './PinchZoomView';

const { width, height } = Dimensions.get('window');

function renderSquarePhoto() {
  const onZoomChange = jest.fn();
  render(
    <PinchZoomView aspectRatio={1} onZoomChange={onZoomChange}>
      <Text>Photo</Text>
    </PinchZoomView>,
  );
  return { onZoomChange };
}

/** Each offset is the horizontal distance of one finger from the centre of the window. */
function buildTouchEvent(offsets: number[]) {
  const touches = offsets.map((offset) => ({ pageX: width / 2 + offset, pageY: height / 2 }));
  return { nativeEvent: { touches } };
}

/** Puts the fingers down one at a time. As in a Modal, the view can lose the gesture at each. */
function pressFingers(offsets: number[]) {
  const { props } = screen.root;
  const firstEvent = buildTouchEvent(offsets.slice(0, 1));
  expect(props.onStartShouldSetResponder(firstEvent)).toBe(true);
  const isPagerBlocked: boolean = props.onResponderGrant(firstEvent);
  props.onResponderStart(firstEvent);
  if (offsets.length > 1) {
    expect(props.onResponderTerminationRequest()).toBe(false);
    props.onResponderStart(buildTouchEvent(offsets));
  }
  return { isPagerBlocked };
}

function dragFingers(startOffsets: number[], endOffsets: number[]) {
  pressFingers(startOffsets);
  act(() => {
    screen.root.props.onResponderMove(buildTouchEvent(endOffsets));
    screen.root.props.onResponderRelease(buildTouchEvent([]));
  });
}

function expectTransform(scale: number, translateX: number) {
  const { style } = screen.UNSAFE_getAllByType(View).at(-1)!.props;
  expect(style.transform).toEqual([{ translateX }, { translateY: 0 }, { scale }]);
}

test('a pinch zooms about the point between the fingers', () => {
  renderSquarePhoto();

  dragFingers([50, 150], [0, 200]);

  expectTransform(2, -100);
});

test('a pinch zooms at most four times', () => {
  renderSquarePhoto();

  dragFingers([-10, 10], [-300, 300]);

  expectTransform(4, 0);
});

test('a drag stops at the edge of a zoomed photo', () => {
  renderSquarePhoto();
  dragFingers([-50, 50], [-100, 100]);

  dragFingers([-300], [300]);

  expectTransform(2, width / 2);
});

test('a drag of a photo that is not zoomed is left to the pager', () => {
  renderSquarePhoto();

  expect(pressFingers([0]).isPagerBlocked).toBe(false);
});

test('a drag of a zoomed photo is kept from the pager', () => {
  renderSquarePhoto();
  dragFingers([-50, 50], [-100, 100]);

  expect(pressFingers([0]).isPagerBlocked).toBe(true);
});

test('a second finger stops the pager', () => {
  const { onZoomChange } = renderSquarePhoto();

  pressFingers([-50, 50]);

  expect(onZoomChange.mock.calls).toEqual([[true]]);
});

test('zooming out again releases the pager', () => {
  const { onZoomChange } = renderSquarePhoto();
  dragFingers([-50, 50], [-100, 100]);

  dragFingers([-100, 100], [-10, 10]);

  expect(onZoomChange).toHaveBeenLastCalledWith(false);
});
