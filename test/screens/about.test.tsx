import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { getHeading, queryButton } from '@test/screenQueries';
import { pressButton } from '@test/userActions';

describe('About', () => {
  it('states the partnership, the limits, the network use and the credits', async () => {
    await renderApp({ path: '/settings' });

    await pressButton('About this app');

    for (const expectedText of [
      /non-profit .* international refugee agency/,
      /not a government app/,
      /not legal advice/,
      /A computer made these translations.*Arabic, Spanish/,
      /Apple or Google sees the area/,
      /voice may use the internet/,
      /GeoNames/,
      'App version 1.0.0',
    ]) {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('names no organization that is not configured', async () => {
    await renderApp({ path: '/about' });

    expect(getHeading('Who we are')).toBeOnTheScreen();
    expect(screen.queryByText(/Published by|In partnership with/)).toBeNull();
  });

  it('names the configured organizations and opens their websites', async () => {
    const { externalApps } = await renderApp({
      path: '/about',
      appConfig: {
        publisher: {
          name: 'Sample Publisher',
          website: 'https://publisher.example',
        },
        partner: { name: 'Sample Partner', website: null },
      },
    });

    await pressButton('Sample Publisher');

    expect(externalApps.openedUrls).toEqual(['https://publisher.example']);
    expect(screen.getByText('Sample Partner')).toBeOnTheScreen();
  });
});

describe('Crash log', () => {
  it('says when it is empty', async () => {
    await renderApp({ path: '/crash-log' });

    expect(getHeading('No problems recorded')).toBeOnTheScreen();
    expect(queryButton('Share')).toBeNull();
  });

  it("shows and shares an error's code without its message", async () => {
    const { errorMonitor, externalApps } = await renderApp({ path: '/about' });
    errorMonitor.emitError(
      'uncaught_exception',
      new Error('Court date on March 3'),
    );

    await pressButton('Crash log');
    await pressButton('Share');

    expect(screen.getByText(/uncaught_exception/)).toBeOnTheScreen();
    expect(externalApps.sharedTexts).toEqual([
      expect.stringContaining('uncaught_exception'),
    ]);
    expect(externalApps.sharedTexts[0]).not.toContain('Court date');
  });
});
