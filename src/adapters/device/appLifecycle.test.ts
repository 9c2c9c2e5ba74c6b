import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports the %s state as isForeground %s', (status, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(status);

  expect(listener).toHaveBeenCalledWith(expected);
});
