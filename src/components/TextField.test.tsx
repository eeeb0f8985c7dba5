import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { TextField } from './TextField';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function renderFocusedField(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.useFakeTimers();
  const ref = createRef<TextInput>();
  render(<TextField ref={ref} autoFocus label="Name" value="" onChange={() => {}} />);
  return ref.current!;
}

test('autoFocus focuses the field as it mounts on iOS', () => {
  renderFocusedField('ios');

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

test('autoFocus waits for the window of a modal on Android', () => {
  const input = renderFocusedField('android');

  jest.advanceTimersByTime(250);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(input.focus).toHaveBeenCalledTimes(1);
});
