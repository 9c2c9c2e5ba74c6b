import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

it.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'background'],
])('reports the %s state as %s', (status, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  handleChange(status);

  expect(listener).toHaveBeenCalledWith(expected);
});
