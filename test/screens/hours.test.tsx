import { screen } from '@testing-library/react-native';

import { HOTLINE, PANTRY } from '@test/factories/sampleCatalog';
import { renderApp, renderResourceDetail } from '@test/renderApp';
import { advanceTime, applyDeviceEvent, pressButton } from '@test/userActions';

/** The fake clock starts on Thursday at 6 AM in Chicago. */
const EARLY_PANTRY = {
  ...PANTRY,
  schedule: 'Tu 16:00-18:00; Th 05:00-06:01',
  timeZone: 'America/Chicago',
};

function renderPantry(path) {
  return renderApp({
    path,
    resources: [EARLY_PANTRY],
    savedItems: [{ resource: EARLY_PANTRY }],
  });
}

it.each(['/nearby', '/saved', '/resource/pantry'])(
  'updates the status on %s at closing time',
  async (path) => {
    await renderPantry(path);
    expect(screen.getByText('Open until 6:01 AM')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('Opens Tuesday, 4 PM')).toBeOnTheScreen();
  },
);

it('updates the status at once on a return from the background', async () => {
  const { appLifecycle } = await renderPantry('/nearby');
  await applyDeviceEvent(() => appLifecycle.setForeground(false));
  jest.setSystemTime(new Date('2026-12-15T23:00:00Z'));

  await applyDeviceEvent(() => appLifecycle.setForeground(true));

  expect(screen.getByText('Open until 6 PM')).toBeOnTheScreen();
});

it('says "24 hours" once for a hotline that never closes', async () => {
  await renderResourceDetail({ ...HOTLINE, schedule: '24/7' });

  expect(screen.getAllByText(/24 hours/)).toHaveLength(1);
});

it("expands today's hours to the week", async () => {
  await renderResourceDetail(EARLY_PANTRY);

  await pressButton(/^Hours today, 5.AM–6:01.AM$/);

  expect(screen.getByText('4 PM–6 PM')).toBeOnTheScreen();
  expect(screen.getAllByText('Closed')).toHaveLength(5);
});

it('shows a schedule with no time zone whole, and no status', async () => {
  await renderResourceDetail({ ...PANTRY, schedule: 'Tu 16:00-18:00' });

  expect(screen.getByText('Tue 4 PM–6 PM')).toBeOnTheScreen();
  expect(screen.queryByText(/Open|Closed|today/)).toBeNull();
});
