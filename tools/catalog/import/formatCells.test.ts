import { formatName, formatStreet, selectPhone } from './formatCells';

describe('formatName', () => {
  it.each([
    ['SAMPLE HLTH CTR, INC.', 'Sample Health Center'],
    ['Sample Aid, Inc. - Loop', 'Sample Aid - Loop'],
    ['Sample Aid- Loop', 'Sample Aid - Loop'],
    ['Sample Holdings LLC d/b/a Welcome Center', 'Welcome Center'],
    ['AMPLE, Inc.', 'AMPLE'],
    ['SAMPLE AREA MINISTRIES (SAM)', 'Sample Area Ministries (SAM)'],
    ['SAMPLE AID - TAMPA, FL BRANCH', 'Sample Aid - Tampa, FL Branch'],
    ['Sample Incubator', 'Sample Incubator'],
  ])('formats "%s" as "%s"', (text, expectedName) => {
    expect(formatName(text)).toBe(expectedName);
  });
});

describe('formatStreet', () => {
  it.each([
    [['12 OAK ST', 'SUITE 2B'], '12 Oak St, Suite 2B'],
    [['12 Oak St, P.O. Box 7'], '12 Oak St'],
    [['PO BOX 7 12 OAK ST'], '12 Oak St'],
    [['Attn: Pat Example', '12 Oak St'], '12 Oak St'],
    [['12 Oak St', 'Pat Example'], '12 Oak St'],
    [['Oak Street', 'Suite A'], 'Oak Street, Suite A'],
    [['12 Box Elder Rd'], '12 Box Elder Rd'],
    [['- - -', 'N/A'], ''],
  ])('formats %j as "%s"', (lines, expectedStreet) => {
    expect(formatStreet(...lines)).toBe(expectedStreet);
  });
});

describe('selectPhone', () => {
  it.each([
    [['(312)555-0199 - 25'], '312-555-0199 ext. 25'],
    [['1-312-555-0199'], '312-555-0199'],
    [['(1) 312-555', '3125550100'], '312-555-0100'],
    [['-3'], ''],
  ])('selects from %j "%s"', (candidates, expectedPhone) => {
    expect(selectPhone(...candidates)).toBe(expectedPhone);
  });
});
