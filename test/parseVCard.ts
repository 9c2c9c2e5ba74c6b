import ICAL from 'ical.js';

/**
 * Returns the value of each property of `vCard` by name, as an independent parser
 * reads it. ical.js unescapes a semicolon only in N, ORG and ADR, and not in FN.
 */
export function parseVCard(vCard) {
  const properties = ICAL.Component.fromString(vCard).getAllProperties();
  return Object.fromEntries(
    properties.map((property) => [property.name, property.getFirstValue()]),
  );
}
