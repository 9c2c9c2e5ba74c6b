import { createFeedClient } from '@/adapters/device/feedClient';

const DECODED_BYTES_PER_MS = 25_000;
const THREE_FRAMES_MS = 50;

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Makes decoding advance the fake clock at about the speed of Expo's TextDecoder on Hermes. */
function mockDecodingTime() {
  const { decode } = TextDecoder.prototype;
  jest
    .spyOn(TextDecoder.prototype, 'decode')
    .mockImplementation(function (bytes, options) {
      const byteCount = bytes?.byteLength ?? 0;
      jest.setSystemTime(
        Date.now() + Math.ceil(byteCount / DECODED_BYTES_PER_MS),
      );
      return decode.call(this, bytes, options);
    });
}

it('releases the JS thread while it decodes a body that arrives as one chunk', async () => {
  jest.useFakeTimers({ now: 0 });
  mockDecodingTime();
  const body = 'عيادة '.repeat(400_000);
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body));
  const timerDelayMs = new Promise((resolve) =>
    setTimeout(() => resolve(Date.now()), 0),
  );

  const download = createFeedClient().downloadFeed('feed.json', () => {});
  await jest.runAllTimersAsync();

  expect(await timerDelayMs).toBeLessThan(THREE_FRAMES_MS);
  expect(await download).toHaveLength(body.length);
});
