import { PREFECTURES } from '@kikicho/domain';

const WORDS_BY_KIND = {
  grade: `純米大吟醸 純米吟醸 大吟醸 吟醸 吟醸酒 特別純米 純米 純米酒 特別本醸造 本醸造 普通酒
    別純米 純米吟 純米大吟 米吟醸 米大吟醸
    junmaidaiginjo junmaiginjo tokubetsujunmai junmai daiginjo ginjo honjozo futsushu tokubetsu
    junmaidaiginjyo junmaiginjyo daiginjyo ginjyo honjyozo jyunmai`,
  category: '日本酒 清酒 sake 酒造 shuzo',
  style: `生酒 生原酒 本生 原酒 生貯蔵酒 生貯蔵 生詰 生酛 生もと きもと 山廃 山廃仕込 無濾過 無ろ過 にごり酒
    にごり おりがらみ うすにごり しぼりたて あらばしり ひやおろし 中取り 中汲み 直汲み 袋吊り 新酒 古酒 樽酒
    貴醸酒 熟成酒 生一本 超辛口 大辛口 辛口 甘口 淡麗 地酒 銘酒 名酒 寒造り 火入れ
    nigori genshu kimoto yamahai namazake muroka unpasteurized`,
  rice: `山田錦 五百万石 美山錦 雄町 愛山 八反錦 亀の尾 出羽燦々 出羽の里 雪女神 酒未来 秋田酒こまち 美郷錦
    越淡麗 華吹雪 吟風 彗星 きたしずく 蔵の華 夢の香 ひとごこち ひだほまれ 金紋錦 白鶴錦 千本錦 山田穂
    ひたち錦 吟ぎんが 誉富士 酒造好適米 yamadanishiki omachi`,
  specification: `精米歩合 日本酒度 アミノ酸度 酸度 原料米 使用米 国産米 米麹 米こうじ 麹米 掛米 酒造年度
    醸造アルコール 杜氏 seimaibuai polishing polished`,
  general: `アルコール分 アルコール度 アルコール 製造年月 蔵出年月 出荷年月 賞味期限 度以上 度未満 歳未満 原材料名
    原材料 内容量 製造者 製造元 醸造元 販売者 販売元 輸入者 株式会社 有限会社 合資会社 合名会社 合同会社
    醸造 謹醸 登録商標 商標 国産 品目 非公開 要冷蔵 限定品 限定 季節限定 数量限定 特別 特撰 上撰 特選 手造り
    仕込 使用 酵母 蔵元 創業 金賞受賞 未成年者 飲酒 お酒 二十歳 alcohol alcool ingredients brewery brewing imported product
    japanese japan since premium limited`,
  otherDrink: `焼酎 本格焼酎 泡盛 リキュール 梅酒 うめ酒 ゆず酒 柚子酒 果実酒 果実のお酒 ウイスキー ウヰスキー ワイン ビール
    発泡酒 麦芽 スピリッツ ブランデー 本みりん 酸化防止剤 shochu awamori umeshu liqueur whisky whiskey
    bourbon singlemalt distillery distilled vodka brandy beer lager wine winery chateau cabernet
    chardonnay sauvignon pinotnoir champagne appellation denominazione`,
  prefecture: PREFECTURES.map(({ name }) => name.ja).join(' '),
};

export type TermKind = keyof typeof WORDS_BY_KIND;

/** A word that labels print and that is not a brand. */
export interface Term {
  spelling: string;
  kind: TermKind;
}

export const VOCABULARY: Term[] = Object.entries(WORDS_BY_KIND).flatMap(([kind, words]) =>
  words.split(/\s+/).map((spelling) => ({ spelling, kind: kind as TermKind })),
);
