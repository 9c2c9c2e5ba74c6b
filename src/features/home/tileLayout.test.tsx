import { getTileLayout } from './tileLayout';

it.each([
  [680, 1, { columnCount: 2, iconSize: 72, labelSize: 'title' }],
  [358, 1, { columnCount: 2, iconPosition: 'start', labelSize: 'body' }],
  [328, 1, { columnCount: 2, iconPosition: 'start', labelSize: 'small' }],
  [288, 1, { columnCount: 2, iconPosition: 'top', labelSize: 'body' }],
  [288, 2, { columnCount: 1, iconPosition: 'start', labelSize: 'body' }],
])(
  'lays out %d points at font scale %d as %j',
  (contentWidth, fontScale, expected) => {
    expect(getTileLayout(contentWidth, fontScale)).toMatchObject(expected);
  },
);
