import { screen, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

const ISOLATE_MARK_PATTERN = /[\u2066-\u2069]/g;

function getTextContent(node) {
  return typeof node === 'string'
    ? node.replace(ISOLATE_MARK_PATTERN, '')
    : node.children.map(getTextContent).join('');
}

function getFirstText(element) {
  return getTextContent(within(element).getAllByText(/./)[0]);
}

function isListCard(element) {
  return element.props.accessibilityActions !== undefined;
}

/** Returns the `top` of the list cell that holds `element`, or -1 above the list. */
function getListOffset(element) {
  if (element === null) {
    return -1;
  }
  const { index, style } = element.props;
  const cellTop =
    index === undefined ? undefined : StyleSheet.flatten(style)?.top;
  return cellTop ?? getListOffset(element.parent);
}

/** FlashList recycles its cells, so their tree order is not their screen order. */
export function sortByListOffset(elements) {
  return elements.toSorted(
    (first, second) => getListOffset(first) - getListOffset(second),
  );
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getTab(options) {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  return within(screen.getByTestId('tab-bar')).getByRole(role, options);
}

export function getSelectedTab() {
  return getTab({ selected: true });
}

export function getNothingSavedHeading() {
  return getHeading('Nothing saved yet — tap ☆ on any resource');
}

export function getWriteFailureMessage() {
  return screen.getByText(/^We could not save this change/);
}

export function listCards() {
  return sortByListOffset(screen.queryAllByRole('button').filter(isListCard));
}

/** Returns the title of each list card in screen order, without direction marks. */
export function listCardTitles() {
  return listCards().map(getFirstText);
}

/** Returns the card titles and the headings in screen order. A heading starts with "# ". */
export function listOutline() {
  return sortByListOffset(screen.getAllByRole(/^(button|heading)$/))
    .filter(
      (element) => element.props.role === 'heading' || isListCard(element),
    )
    .map((element) =>
      isListCard(element)
        ? getFirstText(element)
        : `# ${getTextContent(element)}`,
    );
}

/** Returns the `direction` style that `element` inherits. */
export function getLayoutDirection(element) {
  return (
    StyleSheet.flatten(element.props.style)?.direction ??
    getLayoutDirection(element.parent)
  );
}

export function getMap() {
  return screen.getByTestId('map');
}

export function queryMap() {
  return screen.queryByTestId('map', { includeHiddenElements: true });
}

export function listPinLabels() {
  return within(getMap())
    .getAllByRole('button')
    .map((pin) => pin.props.accessibilityLabel);
}

/** Returns the miles that each English list card shows, in screen order. */
export function listCardDistances() {
  return sortByListOffset(screen.getAllByText(/\d\.\d mi$/)).map((element) =>
    Number(getTextContent(element).match(/[\d.]+/)[0]),
  );
}
