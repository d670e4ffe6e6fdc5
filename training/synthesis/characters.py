"""Derives the model's character list from the corpus."""

import re
import subprocess
from collections import Counter

from synthesis.corpus import Corpus

KANJI_PATTERN = re.compile("[一-鿿﨑]")
SYMBOLS = "、。・ー々ゝ〆〇「」【】〜※°±×¥"
# A level 2 kanji gets a class when this many IPADIC names contain it.
MINIMUM_NAME_COUNT = 14


def list_character_range(first: str, last: str) -> list[str]:
    return [chr(code_point) for code_point in range(ord(first), ord(last) + 1)]


def list_jis_level_1_kanji() -> list[str]:
    codes = [bytes([row, cell]) for row in range(0xB0, 0xD0) for cell in range(0xA1, 0xFF)]
    return [code.decode("euc_jp") for code in codes if code <= b"\xcf\xd3"]


def build_character_list(corpus: Corpus) -> list[str]:
    """Returns the model's characters, with each common form ahead of its rarer variants."""
    vocabulary = [entry for entries in corpus.vocabulary.values() for entry in entries]
    label_text = "".join(corpus.brand_names + corpus.breweries + vocabulary)
    name_counts = Counter(KANJI_PATTERN.findall("".join(corpus.proper_nouns + corpus.place_names)))
    characters = [
        *list_character_range("!", "~"),
        " ",
        *SYMBOLS,
        *list_character_range("ぁ", "ん"),
        *list_character_range("ァ", "ヶ"),
        *list_jis_level_1_kanji(),
        *sorted(KANJI_PATTERN.findall(label_text)),
        *sorted(kanji for kanji, count in name_counts.items() if count >= MINIMUM_NAME_COUNT),
    ]
    return list(dict.fromkeys(characters))


def map_to_simplified_chinese(characters: list[str]) -> dict[str, str]:
    text = "\n".join(characters)
    for configuration in ("jp2t.json", "t2s.json"):
        text = subprocess.check_output(
            ["opencc", "-c", configuration], input=text, encoding="utf-8"
        )
    return dict(zip(characters, text.splitlines(), strict=True))
