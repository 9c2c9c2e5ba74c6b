import { cleanRow } from './cleanRow';

it('keeps a text line that is written in the phone cell', () => {
  const { cells } = cleanRow({
    position: { file: 'list.csv', rowNumber: 2 },
    cells: {
      id: 'text-line',
      name: 'Sample Text Line',
      service_types: 'crisis_hotline',
      service_area: 'nationwide',
      phone: 'Text HOME to 741741',
    },
  });

  expect(cells).toMatchObject({ text_number: '741741', text_keyword: 'HOME' });
});
