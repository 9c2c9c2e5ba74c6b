import {
  CLINIC,
  HOTLINE,
  PANTRY,
  SHELTER,
} from '@test/factories/sampleCatalog';
import { renderNearby } from '@test/renderApp';
import { getButton, getHeading, listCardTitles } from '@test/screenQueries';
import {
  performAccessibilityAction,
  pressButton,
  pressCardButton,
} from '@test/userActions';

describe('a row', () => {
  it('is one screen reader stop with its services, distance and cost', async () => {
    await renderNearby();

    expect(getButton(/Lakeside Clinic/)).toHaveAccessibleName(
      /^Lakeside Clinic\. Doctor and clinic visits\. 1\.0 mi\. Free/,
    );
  });

  it('shows the hours of a hotline as written, and no distance', async () => {
    await renderNearby({
      resources: [{ ...HOTLINE, lat: 41.88, lon: -87.63 }],
    });

    expect(getButton('Sample Hotline')).toHaveAccessibleName(
      'Sample Hotline. Crisis hotline. Open 24 hours',
    );
  });

  it("omits the user's own state from a statewide line", async () => {
    await renderNearby({ resources: [SHELTER] });

    expect(getButton('Safe Harbor')).not.toHaveTextContent(/Illinois/);
  });

  it('derives no cost badge from free text', async () => {
    await renderNearby({
      resources: [{ ...PANTRY, costNote: { en: 'Free for members only' } }],
    });

    expect(getButton('Corner Pantry')).not.toHaveTextContent(/Free/);
  });

  it('does not mark an English name in Spanish', async () => {
    await renderNearby({ language: 'es', resources: [PANTRY] });

    expect(listCardTitles()).toEqual(['Corner Pantry']);
  });

  it('opens Resource detail', async () => {
    await renderNearby();

    await pressButton('Corner Pantry');

    expect(getHeading('Corner Pantry')).toBeOnTheScreen();
  });

  it('dials from its round button', async () => {
    const { externalApps } = await renderNearby();

    await pressCardButton('Call Corner Pantry');

    expect(externalApps.openedUrls).toEqual(['tel:+13125550101']);
  });

  it('dials from its accessibility action', async () => {
    const { externalApps } = await renderNearby();

    await performAccessibilityAction(
      getButton('Corner Pantry'),
      'Call Corner Pantry',
    );

    expect(externalApps.openedUrls).toEqual(['tel:+13125550101']);
  });

  it('opens the website of a resource with no phone', async () => {
    const { externalApps } = await renderNearby({
      resources: [{ ...CLINIC, phone: undefined }],
    });

    await pressCardButton('Website of Lakeside Clinic');

    expect(externalApps.openedUrls).toEqual(['https://clinic.example']);
  });
});
