import { foldText } from './foldText';

describe('foldText', () => {
  it.each([
    ['  ¿Cómo  pido ASILO? ', 'como pido asilo'],
    ['Pre-K - East/West', 'pre k east west'],
    ["K'iche’", 'kiche'],
    ['E.S.L.', 'esl'],
    ['Boys&Girls', 'boys and girls'],
    ['ＥＳＬ', 'esl'],
    ['fo\u200bod\u00a0bank', 'food bank'],
    ['عِيَـــادَة', 'عياده'],
    ['می\u200cخواهم', 'ميخواهم'],
    ['خانۀ ە ې ۍ ے', 'خانه ه ي ي ي'],
    ['Sœur, l’hôpital, vitæ', 'soeur lhopital vitae'],
    ['أإآٱ', 'اااا'],
    ['مستشفى، لاجئ؟', 'مستشفي لاجي'],
    ['ﻻجیء', 'لاجي'],
    ['٩١١ ۲۱۱', '911 211'],
    ['Центр 中心', 'центр 中心'],
    ['😀 .* \n', ''],
  ])('folds %j to %j', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});
