import { createRow, setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { buildResource, findProblems } = setUpWorkspace();

it.each([
  '14-20 Maple Court',
  'Calle Luna #12',
  'Maple Court 14',
  'At the corner of Oak and 5th',
  'Oak St & 5th Ave',
])(
  'refuses the description "%s" in a confidential row',
  async (description) => {
    const row = createRow({ is_confidential: 'yes', description });

    expect(await findProblems([row])).toMatchObject([
      { column: 'description' },
    ]);
  },
);

it.each(['(private)', '- keep secret', '(unlisted)', 'DO NOT GIVE OUT'])(
  'publishes no street that ends in "%s"',
  async (remark) => {
    const resource = await buildResource({ street: `1420 N Oak St ${remark}` });

    expect(resource.street).toBeUndefined();
  },
);

it.each([{ id: '1420-n-oak-st' }, { website: 'maps.google.com/?q=oak' }])(
  'refuses an unmarked statewide shelter with %j',
  async (cells) => {
    const row = createRow({
      service_types: 'emergency_shelter',
      service_area: 'IL',
      ...cells,
    });

    expect(await findProblems([row])).toMatchObject([
      { column: 'is_confidential' },
    ]);
  },
);

it('refuses a heading that starts with "Confidential" for any service type', async () => {
  const row = createRow({ 'Confidential (see notes)': 'yes' });

  expect(await findProblems([row])).toMatchObject([
    { column: 'Confidential (see notes)' },
  ]);
});
