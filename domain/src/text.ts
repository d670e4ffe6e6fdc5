// Pre-1946 and variant kanji, each followed by its modern form. NFKC does not unify them.
const KANJI_VARIANT_PAIRS =
  '亞亜 榮栄 驛駅 圓円 櫻桜 奧奥 會会 樂楽 關関 巖巌 龜亀 舊旧 曉暁 惠恵 鷄鶏 縣県 劍剣 劔剣 廣広 國国 黑黒 ' +
  '齋斎 﨑崎 寫写 冩写 壽寿 條条 釀醸 眞真 粹粋 醉酔 齊斉 靜静 淺浅 雙双 藏蔵 髙高 瀧滝 澤沢 傳伝 嶋島 德徳 ' +
  '濱浜 寶宝 寳宝 豐豊 萬万 滿満 彌弥 與与 譽誉 來来 龍竜 兩両 禮礼 靈霊 戀恋 驒騨 靍鶴 冨富 峯峰';
const MODERN_KANJI = new Map(
  KANJI_VARIANT_PAIRS.split(' ').map((pair) => [pair.charAt(0), pair.charAt(1)]),
);
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export function modernizeKanji(text: string): string {
  return text.replace(/[\u4e00-\u9fff\ufa11]/g, (kanji) => MODERN_KANJI.get(kanji) ?? kanji);
}

/** Removes differences of width, case, diacritics, kana script, kanji variant and spacing. */
export function normalizeText(text: string): string {
  return modernizeKanji(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\s・·‐-]/g, '');
}

/**
 * A looser `normalizeText` for substring search. Romaji long vowels collapse (Kokuryuu = Kokuryu),
 * and NFD lets a syllable that an input method is still composing match as a prefix.
 */
export function normalizeSearchText(text: string): string {
  return normalizeText(text)
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u')
    .normalize('NFD');
}

export function splitSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

/** Encloses each spelling in newlines. No search term contains one, so a match cannot span two. */
export function buildSearchText(spellings: (string | null | undefined)[]): string {
  return `\n${spellings
    .map((spelling) => normalizeSearchText(spelling ?? ''))
    .filter(Boolean)
    .join('\n')}\n`;
}

/** Trims `text` and drops NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1').trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
