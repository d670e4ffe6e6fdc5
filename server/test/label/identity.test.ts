import { labelReadingSchema } from '@kikicho/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildLine, readFront, readLines } from './fixtures';

const gradeLine = buildLine('純米吟醸', { y: 500, size: 30 });

describe('an indexed brand', () => {
  it('gives the brewery, the prefecture and the name in three languages', () => {
    expect(readFront('獺祭', '純米吟醸')).toMatchObject({
      outcome: 'read',
      name: '獺祭 純米吟醸',
      localizedName: { ja: '獺祭 純米吟醸', en: 'Dassai Junmai Ginjo', ko: '닷사이 준마이 긴조' },
      kana: 'だっさい',
      brewery: '旭酒造',
      prefectureCode: 35,
      lowConfidenceFields: [],
    });
  });

  it.each([
    ['だっさい', '獺祭'],
    ['ダッサイ', '獺祭'],
    ['DASSAI', '獺祭'],
    ['寫樂', '写楽'],
    ['黒竜', '黒龍'],
    ['作', '作'],
  ])('is found from %s', (headline, expected) => {
    expect(readFront(headline, '純米吟醸')).toMatchObject({ outcome: 'read', brand: expected });
  });

  it.each(['生酛', 'にごり酒', '山田錦', '白鶴錦', '純米大吟醸'])(
    'is found beside a larger %s',
    (headline) => {
      expect(readFront(headline, '八海山').brand).toBe('八海山');
    },
  );

  it('is found in two columns, right to left', () => {
    const columns = [
      buildLine('美田', { isVertical: true }),
      buildLine('鳳凰', { x: 100, isVertical: true }),
    ];
    expect(readLines(columns).brand).toBe('鳳凰美田');
  });

  it('is found in two columns that were detected as two rows', () => {
    expect(readLines([buildLine('美鳳'), buildLine('田凰', { y: 100 })]).brand).toBe('鳳凰美田');
  });

  it("is found among the recognizer's alternatives", () => {
    expect(readLines([buildLine(['久', { 森: 0.8, 保: 0.1 }, '田'])]).brand).toBe('久保田');
  });

  it('is taken from the central bottle', () => {
    const lines = [buildLine('八海山', { x: -900, centrality: 0.2 }), buildLine('獺祭')];
    expect(readLines(lines).brand).toBe('獺祭');
  });

  it('is only suggested when two bottles are equally central', () => {
    const lines = [
      buildLine('鳳凰美田', { x: -400, centrality: 0.6 }),
      buildLine('獺祭', { x: 400, centrality: 0.6 }),
    ];
    expect(readLines(lines)).toMatchObject({
      outcome: 'unreadable',
      candidates: [{ brand: '鳳凰美田' }, { brand: '獺祭' }],
    });
  });

  it('is only suggested when a character is illegible', () => {
    const reading = readLines([buildLine(['八', { 毎: 0.3 }, '山']), gradeLine]);
    expect(reading).toMatchObject({ outcome: 'unreadable', brand: null, grade: 'junmai_ginjo' });
    expect(reading.candidates[0]).toMatchObject({ name: '八海山 純米吟醸', brewery: '八海醸造' });
  });

  it.each(['白鶴錦100%使用', '心を込めて作りました', '久保田酒造株式会社'])(
    'is not found inside %s',
    (text) => {
      expect(readFront(null, '純米酒', text).brand).toBeNull();
    },
  );

  it('has no brewery when several breweries use its name', () => {
    const reading = readFront('男山', '純米酒');
    expect(reading).toMatchObject({ brand: '男山', brewery: null, prefectureCode: null });
    expect(reading.candidates.map(({ prefectureCode }) => prefectureCode)).toEqual([1, 6]);
  });

  it('is told from its namesake by the address', () => {
    expect(readFront('男山', '純米酒', '山形県山形市八日町').brewery).toBe('男山酒造');
  });
});

describe('a brand outside the index', () => {
  it('is read from clear print and marked for checking', () => {
    expect(readFront('朝霧川', '純米吟醸', '霧里酒造株式会社', '長野県松本市')).toMatchObject({
      outcome: 'read',
      localizedName: { ja: '朝霧川 純米吟醸' },
      brewery: '霧里酒造',
      prefectureCode: 20,
      lowConfidenceFields: ['name', 'brewery', 'prefectureCode'],
    });
  });

  it.each(['霧正宗', '大黒龍'])(
    'is not replaced by an indexed brand that resembles %s',
    (headline) => {
      expect(readFront(headline, '純米酒')).toMatchObject({ brand: headline, brewery: null });
    },
  );

  it('is only suggested when nothing on the label indicates sake', () => {
    expect(readFront('非常口', '関係者以外')).toMatchObject({
      outcome: 'unreadable',
      candidates: [{ brand: '非常口' }],
    });
  });

  it('is only suggested when two crops disagree', () => {
    expect(readLines([buildLine('朝霧川'), buildLine('朝露川'), gradeLine]).outcome).toBe(
      'unreadable',
    );
  });
});

it('does not suggest small print as a brand', () => {
  expect(readFront(null, '純米酒', '妊娠中や授乳期の', 'お控えください').candidates).toEqual([]);
});

describe('brewery', () => {
  it.each([
    ['霧里酒造株式会社', '霧里酒造'],
    ['株式会社 霧里酒造店', '霧里酒造店'],
    ['㈱霧里本家', '霧里本家'],
    ['合資会社霧里商店 長野県松本市', '霧里商店'],
    ['製造者霧里酒造株式會社', '霧里酒造'],
    ['長野県松本市中央2番地霧里醸造(株)', '霧里醸造'],
    ['KOKURYU SHUZO CO., LTD.', '黒龍酒造'],
    ['Imported by 霧里商店株式会社', null],
    ['販売者 霧里酒類株式会社', null],
  ])('%s → %s', (text, expected) => {
    expect(readFront(null, '日本酒', text).brewery).toBe(expected);
  });

  it('suggests its brands without guessing one', () => {
    const reading = readFront(null, '日本酒', '宮泉銘醸株式会社');
    expect(reading).toMatchObject({
      outcome: 'read',
      brand: null,
      prefectureCode: 7,
      candidates: [{ brand: '写楽' }],
    });
  });

  it("takes the prefecture from the address rather than from a namesake's index entry", () => {
    expect(readFront(null, '日本酒', '小林酒造株式会社', '北海道夕張郡')).toMatchObject({
      brewery: '小林酒造',
      prefectureCode: 1,
    });
  });

  it('does not take the prefecture from the origin of the rice', () => {
    expect(readFront('朝霧川', '兵庫県産山田錦').prefectureCode).toBeNull();
  });
});

describe('catalog sake', () => {
  it.each([
    ['獺祭', ['純米大吟醸45'], 'dassai-45'],
    ['獺祭', ['純米大吟醸', '精米歩合23%'], 'dassai-23'],
    ['久保田', ['萬寿'], 'kubota-manju'],
    ['獺祭', ['純米大吟醸'], null],
    ['獺祭', ['純米大吟醸', '精米歩合39%'], null],
    ['獺祭', ['純米大吟醸', 'TEL 0827-86-0450'], null],
    ['久保田', ['純米大吟醸'], null],
  ])('%s %j → %s', (headline, smallPrint, expected) => {
    expect(readFront(headline, ...smallPrint).sakeId).toBe(expected);
  });

  it('supplies the name', () => {
    expect(readFront('獺祭', '純米大吟醸45').localizedName.en).toBe('Dassai 45');
  });
});

describe('other things than sake', () => {
  it.each([
    '本格焼酎',
    '純米焼酎',
    '琉球泡盛',
    'リキュール',
    '梅酒 原酒',
    'Single Malt Whisky',
    'Red Wine',
    'BEER',
  ])('%s under a sake brand is not sake', (text) => {
    expect(readFront('八海山', text)).toMatchObject({ outcome: 'not_sake', brand: null });
  });

  it('a menu is not sake', () => {
    expect(
      readFront(null, '獺祭 純米大吟醸 1,200円', '八海山 800円', '黒龍 900円', '枝豆 四〇〇円')
        .outcome,
    ).toBe('not_sake');
  });

  it.each([
    'Japanese Rice Wine',
    'distilled alcohol',
    '寒梅酒造',
    'ワイン酵母仕込み',
    'よく冷やすと白ワインに似た酸味が楽しめます',
  ])('a sake that mentions %s is sake', (text) => {
    expect(readFront('八海山', '純米酒', text).outcome).toBe('read');
  });
});

it('returns a valid reading for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '八海山',
      '純米',
      '精米歩合',
      'アルコール分',
      '製造年月',
      '酒造',
      '株式会社',
      '令和',
      '十',
      '割',
      '%',
      '度',
      '.',
    ),
    fc.nat(2100).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const line = fc.array(fragment, { maxLength: 6 }).map((fragments) => fragments.join(''));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 5 }), (lines) => {
      expect(labelReadingSchema.safeParse(readFront(...lines)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});
