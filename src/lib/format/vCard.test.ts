import { createResource } from '@test/factories/resource';
import { CLINIC } from '@test/factories/sampleCatalog';
import { parseVCard } from '@test/parseVCard';

import { formatVCard } from './vCard';

it('holds only the name, phone, address and website', () => {
  expect(parseVCard(formatVCard(CLINIC, 'es'))).toEqual({
    version: '3.0',
    n: ['Clínica del Lago', '', '', '', ''],
    fn: 'Clínica del Lago',
    org: 'Clínica del Lago',
    tel: '+13125550199',
    adr: ['', '', '100 Sample St', 'Chicago', 'IL', '60601', ''],
    url: 'https://clinic.example',
  });
});

it.each(['A, B; C', 'A\\nB', 'Clinic\nNOTE:Second floor'])(
  'keeps the name %j as text',
  (name) => {
    const vCard = formatVCard(createResource({ name: { en: name } }), 'en');

    expect(parseVCard(vCard).org).toBe(name);
  },
);

it('escapes a comma and a semicolon in FN as RFC 2426 requires', () => {
  const vCard = formatVCard(createResource({ name: { en: 'A, B; C' } }), 'en');

  expect(vCard.split('\r\n')).toContain('FN:A\\, B\\; C');
});

it('keeps a semicolon inside the street component', () => {
  const vCard = formatVCard(
    createResource({ street: '1 Main St; Door B' }),
    'en',
  );

  expect(parseVCard(vCard).adr.slice(2, 4)).toEqual([
    '1 Main St; Door B',
    'Chicago',
  ]);
});

it('puts a pause before the extension', () => {
  const vCard = formatVCard(
    createResource({ phone: '+13125550199 ext. 212' }),
    'en',
  );

  expect(vCard).toContain(':+13125550199,212\r\n');
});

it('has no address for a statewide resource', () => {
  const vCard = formatVCard({ ...CLINIC, serviceStates: ['IL'] }, 'en');

  expect(parseVCard(vCard)).not.toHaveProperty('adr');
});

it('holds the number and the keyword of a text line', () => {
  const resource = createResource({
    phone: undefined,
    textNumber: '55501',
    textKeyword: 'HOME',
  });

  expect(parseVCard(formatVCard(resource, 'en'))).toMatchObject({
    tel: '55501',
    note: 'Send HOME to 55501',
  });
});
