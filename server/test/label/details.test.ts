import { describe, expect, it } from 'vitest';
import { buildLine, readBack, readLines } from './fixtures';

// In these tables, | separates the lines of a label.
const readText = (text) => readBack(...text.split('|'));

describe('grade', () => {
  it.each([
    ['純米大吟醸', 'junmai_daiginjo'],
    ['純米大吟釀', 'junmai_daiginjo'],
    ['大吟醸', 'daiginjo'],
    ['純米吟醸酒', 'junmai_ginjo'],
    ['吟醸酒', 'ginjo'],
    ['特別純米酒', 'tokubetsu_junmai'],
    ['山廃純米', 'junmai'],
    ['本醸造', 'honjozo'],
    ['特別本醸造', 'honjozo'],
    ['普通酒', 'futsu'],
    ['Junmai Dai-Ginjo', 'junmai_daiginjo'],
    ['JUNMAI GINJYO', 'junmai_ginjo'],
    ['Tokubetsu Junmai', 'tokubetsu_junmai'],
    ['Honjōzō', 'honjozo'],
    ['純米|大吟醸', 'junmai_daiginjo'],
    ['大吟醸|山田錦|純米', 'junmai_daiginjo'],
    ['特別|純米酒', 'tokubetsu_junmai'],
    ['純米酒|華やかな吟醸香', 'junmai'],
    ['純米吟醸|大吟醸にも劣らない香りです。', 'junmai_ginjo'],
    ['別純米', 'tokubetsu_junmai'],
    ['米大吟醸', 'junmai_daiginjo'],
    ['純米吟', 'junmai_ginjo'],
    ['純米 吟風', 'junmai'],
    ['国産米大吟醸', 'daiginjo'],
    ['精米歩合35%', null],
    ['山本醸造株式会社', null],
  ])('%s → %s', (text, expected) => {
    expect(readText(text).grade).toBe(expected);
  });
});

describe('polishing ratio', () => {
  it.each([
    ['精米歩合50%', 50],
    ['精米歩合：５５％', 55],
    ['精米歩合 五〇%', 50],
    ['精米歩合 五十五%', 55],
    ['精米歩合 五割', 50],
    ['磨き二割三分', 23],
    ['純米吟醸60', 60],
    ['Polishing Ratio: 45%', 45],
    ['Seimaibuai 60%', 60],
    ['山田錦100% 精米歩合40%', 40],
    ['精米歩合 麹米50% 掛米55%', 55],
    ['精米歩合 麹米50%|掛米55%', 55],
    ['精米歩合 50%(麹米) 55%(掛米)', 55],
    ['純米大吟醸|精米歩合7%', 7],
    ['純米酒|精米歩合90%', 90],
    ['山田錦100%', null],
    ['山田錦80%', null],
    ['麹米 山田錦30% 掛米 美山錦70%', null],
    ['精米歩合 非公開', null],
    ['純米吟醸 720ml', null],
    ['純米吟醸 28BY', null],
    ['大吟醸|精米歩合60%', null],
    ['吟醸|精米歩合65%', null],
    ['本醸造|精米歩合75%', null],
    ['純米酒|精米歩合5%', null],
  ])('%s → %s', (text, expected) => {
    expect(readText(text).polishingRatio).toBe(expected);
  });

  it('joins a heading with a value set apart in a table', () => {
    const lines = [buildLine('精米歩合'), buildLine('65', { x: 600 })];
    expect(readLines(lines, 'back').polishingRatio).toBe(65);
  });
});

describe('ABV', () => {
  it.each([
    ['15度', 15],
    ['アルコール分 16度', 16],
    ['アルコール分：８度', 8],
    ['アルコール分 十七度', 17],
    ['Alc. 15.5%', 15.5],
    ['14,5% vol', 14.5],
    ['ALC. 15%-16% BY VOL.', 15],
    ['一五度以上一六度未満', 15],
    ['15.0度以上|16.0度未満', 15],
    ['日本酒度+3', null],
    ['日本酒度+15度', null],
    ['酸度1.4', null],
    ['20歳未満の飲酒は禁止', null],
    ['15度以下で保存', null],
  ])('%s → %s', (text, expected) => {
    expect(readText(text).abv).toBe(expected);
  });
});

describe('bottling date, read on 2026-12-15', () => {
  it.each([
    ['2023.11', '2023-11-01'],
    ['23.11.A', '2023-11-01'],
    ['7/2022', '2022-07-01'],
    ['R5.11', '2023-11-01'],
    ['令和元年5月', '2019-05-01'],
    ['平成二十八年十一月', '2016-11-01'],
    ['H30.4', '2018-04-01'],
    ['製造年月 2017年1月', '2017-01-01'],
    ['製造年月 202605', '2026-05-01'],
    ['製造年月 4.8', '2022-08-01'],
    ['製造年月 30.04', '2018-04-01'],
    ['製造年月 9.3', '2009-03-01'],
    ['266.|製造年月', '2026-06-01'],
    ['26. 6.|製造年月', '2026-06-01'],
    ['蔵出年月 2026.06|製造年月 2026.05', '2026-05-01'],
    ['蔵出年月 2026.06', '2026-06-01'],
    ['製造年月 2027.01', null],
    ['製造年月 2026.13', null],
    ['製造年月|酸度1.4', null],
    ['製造年月|酸度: 1.4', null],
    ['製造年月|松本市中央2-11', null],
    ['製造年月|1.8L', null],
    ['製造年月|1.8リットル', null],
    ['4.8', null],
    ['28BY', null],
    ['酒造年度 2022.7', null],
    ['令和4酒造年度', null],
    ['賞味期限 2026.10', null],
    ['TEL 022-2012-11', null],
  ])('%s → %s', (text, expected) => {
    expect(readText(text).bottlingDate).toBe(expected);
  });
});

describe('unpasteurized', () => {
  it.each([
    ['生酒', true],
    ['無濾過生原酒', true],
    ['本生', true],
    ['生酛', null],
    ['生貯蔵酒', null],
    ['生詰原酒', null],
  ])('%s → %s', (text, expected) => {
    expect(readText(text).unpasteurized).toBe(expected);
  });
});

describe('a back label', () => {
  it('returns no identity', () => {
    expect(readBack('獺祭 純米大吟醸', '旭酒造株式会社')).toMatchObject({
      outcome: 'read',
      name: null,
      brewery: null,
      candidates: [],
    });
  });

  it('is unreadable without any detail', () => {
    expect(readBack('旭酒造株式会社').outcome).toBe('unreadable');
  });

  it('marks a faintly read value as doubtful', () => {
    const line = buildLine([...'精米歩合5', { 5: 0.6, 6: 0.4 }, '%']);
    expect(readLines([line], 'back')).toMatchObject({
      polishingRatio: 55,
      lowConfidenceFields: ['polishingRatio'],
    });
  });

  it('leaves a value empty when two crops disagree', () => {
    const lines = ['5', '6'].map((digit) =>
      buildLine([...'アルコール分1', { [digit]: 0.8 }, '度']),
    );
    expect(readLines(lines, 'back').abv).toBeNull();
  });
});
