import { planSearch } from './createSearch';

const planDariSearch = (query) => planSearch(query, { language: 'prs' });

describe('a "prs" query', () => {
  it.each([
    ['داکتر دندان', 'dental_care'],
    ['وکیل مهاجرت کار دارم', 'immigration_lawyer'],
    ['کرایه خانه داده نمیتانم', 'housing_assistance'],
    ['برای اولادهایم مکتب', 'school_enrollment'],
    ['ترجمان', 'interpretation'],
    ['شفا خانه', 'health'],
    ['گرینکارت', 'green_card'],
  ])('"%s" has the topic %s', async (query, expectedTopicId) => {
    expect((await planDariSearch(query)).topicIds[0]).toBe(expectedTopicId);
  });

  it.each([
    ['آیس پشت دروازه است', 'ice-at-door'],
    ['تاریخ محکمه', 'immigration-court'],
    ['صاحب کار معاشم را نمیته', 'work-rights'],
  ])('"%s" offers the guide %s', async (query, expectedGuideId) => {
    expect((await planDariSearch(query)).guideId).toBe(expectedGuideId);
  });

  it.each([
    'شوهرم مره میزنه',
    'نفس کشیده نمیتانم',
    'میخواهم خودم را بکشم',
    'طفلم وایتکس خورده',
    'خانه در گرفته',
    'زهری شد',
    'نفسش بالا نمی آید',
  ])('"%s" signals danger', async (query) => {
    expect((await planDariSearch(query)).isDanger).toBe(true);
  });

  it.each([
    ['no separator', ''],
    ['a space', ' '],
    ['a zero-width non-joiner', '\u200c'],
  ])('signals danger with %s after the verb prefix', async (_, separator) => {
    const plan = await planDariSearch(`شوهرم مرا می${separator}زند`);

    expect(plan.isDanger).toBe(true);
  });

  it.each(['شوهرم دری گپ میزنه', 'پدرم سگرت میکشد', 'فشار خون زیاد دارم'])(
    '"%s" signals no danger',
    async (query) => {
      expect((await planDariSearch(query)).isDanger).toBe(false);
    },
  );
});
