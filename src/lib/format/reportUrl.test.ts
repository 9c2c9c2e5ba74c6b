import { createResource } from '@test/factories/resource';

import { createReportUrl } from './reportUrl';

const REPORT = {
  editorEmail: 'editor@publisher.example',
  resource: createResource(),
  reason: 'closed',
  catalogVersion: 6,
};

it('keeps URL delimiters in a name as text', () => {
  const resource = createResource({ name: { en: 'Food & More #2 = 100%?' } });

  const { searchParams } = new URL(createReportUrl({ ...REPORT, resource }));

  expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  expect(searchParams.get('body')).toContain(resource.name.en);
});

it('encodes the recipient except for its at sign', () => {
  const url = createReportUrl({
    ...REPORT,
    editorEmail: 'list+app@publisher.example',
  });

  expect(url).toMatch(/^mailto:list%2Bapp@publisher\.example\?/);
});
