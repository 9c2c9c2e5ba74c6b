import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { flushUpdates } from '@test/userActions';

import { ListCell } from './ListCell';
import { SectionList } from './SectionList';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const measurements = jest.requireMock(
  '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
);

const TALL_ROW = { x: 0, y: 0, width: 400, height: 250 };

function createList(ids) {
  return (
    <SectionList
      sections={[{ title: null, items: ids.map((id) => ({ id })) }]}
      getItemKey={({ id }) => id}
      renderItem={({ id }) => <Text>{id}</Text>}
    />
  );
}

function getCellProps(index) {
  return screen.UNSAFE_getAllByType(ListCell)[index].children[0].props;
}

beforeEach(async () => {
  jest.useFakeTimers();
  render(createList(['clinic', 'library', 'pantry']));
  await flushUpdates();
});

it('ignores a late layout event from a row past the end of a list that shrank', async () => {
  const { onLayout } = getCellProps(2);
  screen.rerender(createList(['clinic']));
  await flushUpdates();

  expect(() => onLayout({ nativeEvent: { layout: TALL_ROW } })).not.toThrow();
});

it('moves the next row down when a row grows', async () => {
  jest.spyOn(measurements, 'measureItemLayout').mockReturnValue(TALL_ROW);

  act(() => getCellProps(0).onLayout({ nativeEvent: { layout: TALL_ROW } }));

  expect(getCellProps(1).style.top).toBe(TALL_ROW.height);
});
