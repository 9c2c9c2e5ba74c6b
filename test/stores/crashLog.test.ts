import { MAX_CRASH_LOG_ENTRY_COUNT } from '@/stores/crashLog';
import { createTestStores } from '@test/createTestStores';

it('is empty after a clean launch', async () => {
  const { crashLog } = await createTestStores();

  expect(await crashLog.readText()).toBe('');
});

it('keeps the code and frames of an uncaught error through a restart', async () => {
  const { adapters, errorMonitor } = await createTestStores();

  errorMonitor.emitError('uncaught_exception', new TypeError('Failed'));
  const { crashLog } = await createTestStores(adapters);

  expect(await crashLog.readText()).toMatch(
    /Z uncaught_exception\n {2}TypeError\n {2}at .*crashLog\.test\.ts:\d+:\d+/,
  );
});

it('writes an entry before recordError returns', async () => {
  const { crashLog, crashLogDirectory } = await createTestStores();

  crashLog.recordError('render_error', new Error('Failed'));

  expect([...crashLogDirectory.files.values()]).toEqual([
    expect.stringContaining('render_error'),
  ]);
});

it.each([
  ['coordinates', new Error('Could not open geo:0,0?q=41.8812,-87.6345')],
  ['a ZIP code', 'No entry for 60601'],
  ['note text', new Error('Note:\n    at Court (hearing.js:9:30)')],
  ['a cause', new Error('Failed', { cause: new Error('Court hearing') })],
])(
  'holds nothing private from an error with %s',
  async (_description, error) => {
    const { crashLog } = await createTestStores();

    crashLog.recordError('render_error', error);

    const text = await crashLog.readText();
    expect(text).toContain('render_error');
    expect(text).not.toMatch(/41\.8812|87\.6345|60601|Court|hearing/);
  },
);

it('keeps only the newest entries', async () => {
  const { crashLog } = await createTestStores();

  for (let count = 1; count <= 100; count += 1) {
    crashLog.recordCount('feed_records_dropped', count);
  }

  const lines = (await crashLog.readText()).split('\n');
  expect(lines).toHaveLength(MAX_CRASH_LOG_ENTRY_COUNT);
  expect(lines[0]).toContain('feed_records_dropped count=100');
});

it('does not throw when the file system fails', async () => {
  const { crashLog, crashLogDirectory } = await createTestStores();
  crashLogDirectory.shouldFail = () => true;

  crashLog.recordError('render_error', new Error('Failed'));

  expect(await crashLog.readText()).toBe('');
});
