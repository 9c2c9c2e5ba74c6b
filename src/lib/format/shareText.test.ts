import { CLINIC, PANTRY } from '@test/factories/sampleCatalog';

import { formatShareText } from './shareText';

it('writes one public fact per line in the chosen language', () => {
  expect(formatShareText([CLINIC], 'es').split('\n')).toEqual([
    'Clínica del Lago',
    'Consultas para todas las edades.',
    'Dirección: 100 Sample St, Chicago, IL 60601',
    'Teléfono: (312) 555-0199',
    'Horario: Los lunes',
    'Idiomas que hablan: Inglés, Español, Árabe',
    'Costo: Gratis',
    'https://clinic.example',
  ]);
});

it('marks a description that falls back to English', () => {
  expect(formatShareText([PANTRY], 'es').split('\n')).toContain(
    'Groceries every week. (English)',
  );
});

it('separates resources with an empty line', () => {
  expect(formatShareText([CLINIC, PANTRY], 'en')).toContain(
    'https://clinic.example\n\nCorner Pantry',
  );
});

it('keeps direction marks off the website line in Arabic', () => {
  expect(formatShareText([CLINIC], 'ar').split('\n')).toContain(
    'https://clinic.example',
  );
});

it('leaves out any street, ZIP and coordinates of a statewide resource', () => {
  const text = formatShareText([{ ...CLINIC, serviceStates: ['IL'] }], 'en');

  expect(text).toContain('Area served: Illinois');
  expect(text).not.toMatch(/Sample St|60601|41\.8|87\.6/);
});

it.each([
  [{ schedule: 'Tu 16:00-18:00' }, 'Hours: Tue 4 PM–6 PM'],
  [
    { textNumber: '55501', textKeyword: 'HOME' },
    'Text message: Send HOME to 55501',
  ],
])('includes %j as "%s"', (fields, expectedLine) => {
  expect(formatShareText([{ ...CLINIC, ...fields }], 'en')).toContain(
    expectedLine,
  );
});
