import { AppState } from 'react-native';
import { nativeAppLifecycle } from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('the initial state %s means foreground=%s', (state, expected) => {
  AppState.currentState = state;
  const onChange = jest.fn();

  nativeAppLifecycle.watchForeground(onChange);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('reports a move to the background', () => {
  AppState.currentState = 'active';
  const onChange = jest.fn();
  nativeAppLifecycle.watchForeground(onChange);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');

  expect(onChange).toHaveBeenLastCalledWith(false);
});
