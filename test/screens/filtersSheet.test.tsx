import { screen } from '@testing-library/react-native';

import { CLINIC, LAW_OFFICE, PANTRY } from '@test/factories/sampleCatalog';
import { renderApp } from '@test/renderApp';
import {
  getButton,
  getHeading,
  listCardTitles,
  listOutline,
} from '@test/screenQueries';
import { advanceTime, pressButton, pressCheckbox } from '@test/userActions';

/** The fake clock starts on Thursday at 6 AM in Chicago. */
const EARLY_PANTRY = {
  ...PANTRY,
  schedule: 'Th 05:00-06:01',
  timeZone: 'America/Chicago',
};

function renderNearby(queryString, resources = [CLINIC, EARLY_PANTRY]) {
  return renderApp({ path: `/nearby?${queryString}`, resources });
}

it.each([
  ['Open today', 'Corner Pantry'],
  ['Free or low cost', 'Lakeside Clinic'],
])('narrows the list to "%s"', async (label, expectedTitle) => {
  await renderNearby('');

  await pressButton('Filters');
  await pressCheckbox(label);
  await pressButton('Show 1 place');

  expect(listCardTitles()).toEqual([expectedTitle]);
});

it('clears its three filters and keeps the category', async () => {
  await renderNearby('categories=health&speaks=so&flags=isOpenToday,isLowCost');

  await pressButton('Filters (3)');
  await pressButton('Clear filters');

  expect(getButton('Show 1 place')).toBeOnTheScreen();
});

it('counts the resources with unknown hours, and shows them on request', async () => {
  await renderNearby('flags=isOpenToday');
  expect(
    screen.getByText('We do not know the hours of 1 place.'),
  ).toBeOnTheScreen();

  await pressButton('Show them');

  expect(listCardTitles()).toEqual(['Lakeside Clinic', 'Corner Pantry']);
});

it('drops a resource at its closing time', async () => {
  await renderNearby('flags=isOpenToday', [EARLY_PANTRY]);
  expect(listCardTitles()).toEqual(['Corner Pantry']);

  await advanceTime(60_000);

  expect(getHeading('The places here are closed for today')).toBeOnTheScreen();
});

it('does not blame the language when the service type has no resource', async () => {
  await renderNearby('categories=legal&services=civil_legal_aid&speaks=es', [
    { ...LAW_OFFICE, languagesSpoken: ['es'] },
  ]);
  expect(
    getHeading('No place here lists the help you chose'),
  ).toBeOnTheScreen();

  await pressButton('Show similar help');

  expect(listCardTitles()).toEqual(['Bridge Law Office']);
});

it('lists the resources that name no language when none names the selected one', async () => {
  await renderNearby('speaks=ar', [{ ...CLINIC, languagesSpoken: [] }]);

  expect(listOutline()).toEqual([
    '# 1 place',
    '# Languages not listed',
    'Lakeside Clinic',
  ]);
});
