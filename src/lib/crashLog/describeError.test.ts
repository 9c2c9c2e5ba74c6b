import fc from 'fast-check';

import { describeError } from './describeError';

const RELEASE_FRAME =
  '    at saveNote (address at index.android.bundle:1:2345)';
const EXPECTED_LINES = [
  'TypeError',
  'at saveNote (index.android.bundle:1:2345)',
];

function createHermesError(message, frames = [RELEASE_FRAME]) {
  const header = message === '' ? 'TypeError' : `TypeError: ${message}`;
  return { name: 'TypeError', message, stack: [header, ...frames].join('\n') };
}

it.each([
  '',
  'Could not open URL geo:0,0?q=41.88,-87.63',
  'Court\n    at Federal (plaza.js:9:30)',
  'Court\r\n\n    at 60601\n',
])('keeps the frames and none of the message %j', (message) => {
  expect(describeError(createHermesError(message))).toEqual(EXPECTED_LINES);
});

it('returns the same lines for any message', () => {
  const lineArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constant('    at home (note.js:4:1)'),
  );

  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      expect(describeError(createHermesError(lines.join('\n')))).toEqual(
        EXPECTED_LINES,
      );
    }),
    { seed: 1 },
  );
});

it.each([
  [
    '    at run (address at /var/containers/1F2E/Candil.app/main.jsbundle:1:77)',
    'at run (main.jsbundle:1:77)',
  ],
  [
    '    at run (http://dev.example:8081/index.bundle//&platform=ios:12:3)',
    'at run (index.bundle:12:3)',
  ],
  ['    at /app/src/store.ts:5:6', 'at <unknown> (store.ts:5:6)'],
])('removes the directory from %j', (frame, expected) => {
  const error = createHermesError('Failed', ['    at apply (native)', frame]);

  expect(describeError(error)).toEqual(['TypeError', expected]);
});

it('keeps the frames of a deep stack that Hermes has shortened', () => {
  const error = createHermesError('Maximum call stack size exceeded', [
    RELEASE_FRAME,
    '    ... skipping 203 frames',
  ]);

  expect(describeError(error)).toEqual(EXPECTED_LINES);
});

it('keeps no frames if the message was reassigned', () => {
  const error = {
    ...createHermesError('Court\n    at Federal (plaza.js:9:30)'),
    message: 'Failed',
  };

  expect(describeError(error)).toEqual(['TypeError']);
});

it.each([['ZIP 60601'], [60601], [null], [{ name: 'Maria', lat: 41.88 }]])(
  'keeps nothing of the thrown value %j',
  (value) => {
    expect(describeError(value)).toEqual([]);
  },
);
