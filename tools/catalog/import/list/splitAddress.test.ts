import { splitAddress } from './splitAddress';

it.each([
  [
    '12 Oak St, Suite 4, Chicago, IL 60601-1234, USA',
    '12 Oak St, Suite 4|Chicago|IL|60601',
  ],
  ['12 Oak St Salt Lake City Utah 84101', '12 Oak St|Salt Lake City|UT|84101'],
  ['12 Oak St NE, Washington, DC', '12 Oak St NE|Washington|DC|'],
  ['12 Oak St NE Washington DC 20002', '12 Oak St NE|Washington|DC|20002'],
  ['12 Oak St, New York 10001', '12 Oak St|New York||10001'],
  ['12 Oak St, Chicago', '12 Oak St|Chicago||'],
  ['Chicago, IL', '|Chicago|IL|'],
  ['12 Oak Ct', '12 Oak Ct|||'],
  ['12 Madison Ct', '12 Madison Ct|||'],
  ['12 N Washington', '12 N Washington|||'],
  ['PO Box 60601', 'PO Box 60601|||'],
])('splits "%s"', (text, expectedParts) => {
  const { street, city, state, zip } = splitAddress(text);

  expect([street, city, state, zip].join('|')).toBe(expectedParts);
});
