import { runSteps, runStepsInSlices } from './steps';

afterEach(() => {
  jest.useRealTimers();
});

function* runSlowSteps(completedSteps) {
  for (const stepNumber of [1, 2, 3]) {
    jest.setSystemTime(Date.now() + 10);
    completedSteps.push(stepNumber);
    yield;
  }
  return 'result';
}

it('runs all steps without interruption', () => {
  jest.useFakeTimers();

  expect(runSteps(runSlowSteps([]))).toBe('result');
});

it('lets a pending timer run once a time slice is used up', async () => {
  jest.useFakeTimers();
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  const result = runStepsInSlices(runSlowSteps(events));
  await jest.runAllTimersAsync();

  expect([...events, await result]).toEqual([1, 2, 'timer', 3, 'result']);
});
