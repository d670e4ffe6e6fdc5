"""Samples the text of a line and the role that decides its lettering."""

import re
import unicodedata
from collections.abc import Callable
from enum import Enum, auto
from random import Random

from synthesis import numeric_text
from synthesis.characters import KANJI_PATTERN
from synthesis.corpus import Corpus

MAXIMUM_LENGTH = 18
HIRAGANA_TO_KATAKANA = {code: code + 0x60 for code in range(ord("ぁ"), ord("ん") + 1)}


class Role(Enum):
    TITLE = auto()
    SUBTITLE = auto()
    SMALL_PRINT = auto()
    DATE = auto()
    LATIN = auto()


def convert_to_label(text: str) -> str:
    """Returns the expected output for text. Only spaces between Latin words are kept."""
    return re.sub("(?<![A-Za-z]) | (?![A-Za-z])", "", unicodedata.normalize("NFKC", text))


class TextSampler:
    def __init__(self, corpus: Corpus, characters: list[str]) -> None:
        self._corpus = corpus
        self._character_set = frozenset(characters)
        self._japanese_characters = [
            character for character in characters if not character.isascii()
        ]
        self._brand_kanji: list[str] = KANJI_PATTERN.findall("".join(corpus.brand_names))
        self._distinct_brand_kanji = sorted(set(self._brand_kanji))
        self._old_forms: dict[str, list[str]] = {}
        for pair in corpus.vocabulary["old_forms"]:
            self._old_forms.setdefault(pair[0], []).append(pair[1])
        self._sources: list[tuple[float, Role, Callable[[Random], str]]] = [
            (32, Role.TITLE, self._sample_brand),
            (22, Role.TITLE, self._sample_invented_brand),
            (9, Role.TITLE, self._sample_random_characters),
            (6, Role.TITLE, self._sample_proper_noun),
            (4, Role.SUBTITLE, self._sample_reading),
            (13, Role.SUBTITLE, self._sample_label_term),
            (3, Role.SUBTITLE, self._sample_brewery),
            (1.5, Role.SMALL_PRINT, self._sample_address),
            (3, Role.SMALL_PRINT, self._sample_prose),
            (4.5, Role.SMALL_PRINT, numeric_text.sample_polishing_ratio),
            (3, Role.SMALL_PRINT, numeric_text.sample_alcohol_content),
            (1.5, Role.SMALL_PRINT, numeric_text.sample_other_number),
            (4, Role.DATE, numeric_text.sample_date),
            (6, Role.LATIN, self._sample_latin),
        ]

    def sample_text(self, random: Random) -> tuple[str, Role]:
        weights = [weight for weight, _, _ in self._sources]
        _, role, sample_source = random.choices(self._sources, weights)[0]
        while True:
            text = sample_source(random)[:MAXIMUM_LENGTH].strip()
            if text and self._character_set.issuperset(convert_to_label(text)):
                return text, role

    def _sample_term(self, random: Random, section: str) -> str:
        return random.choice(self._corpus.vocabulary[section])

    def _apply_old_forms(self, random: Random, text: str, probability: float) -> str:
        if random.random() >= probability:
            return text
        return "".join(random.choice(self._old_forms.get(kanji, [kanji])) for kanji in text)

    def _sample_brand(self, random: Random) -> str:
        name = self._apply_old_forms(random, random.choice(self._corpus.brand_names), 0.25)
        if random.random() < 0.06:
            return " ".join(random.sample([name, self._sample_term(random, "grades")], 2))
        return name

    def _sample_invented_brand(self, random: Random) -> str:
        """Recombines brand kanji, so that the model cannot rely on memorized names."""
        pool = random.choice(
            [self._brand_kanji, self._distinct_brand_kanji, self._distinct_brand_kanji]
        )
        return self._apply_old_forms(
            random, "".join(random.choices(pool, k=random.randint(1, 3))), 0.2
        )

    def _sample_random_characters(self, random: Random) -> str:
        return "".join(random.choices(self._japanese_characters, k=random.randint(2, 4)))

    def _sample_proper_noun(self, random: Random) -> str:
        return random.choice(self._corpus.proper_nouns)[:5]

    def _sample_reading(self, random: Random) -> str:
        reading = random.choice(self._corpus.brand_readings)
        return reading.translate(HIRAGANA_TO_KATAKANA) if random.random() < 0.25 else reading

    def _sample_label_term(self, random: Random) -> str:
        sections = random.choices(
            ["grades", "styles", "rice_varieties", "other_drinks"],
            [9, 7, 2, 2],
            k=random.choice([1, 1, 1, 2]),
        )
        text = random.choice(["", " "]).join(self._sample_term(random, name) for name in sections)
        return self._apply_old_forms(random, text, 0.1)

    def _sample_brewery(self, random: Random) -> str:
        name = random.choice(self._corpus.breweries)
        if random.random() < 0.3:
            name = self._sample_proper_noun(random) + self._sample_term(random, "brewery_suffixes")
        form = self._sample_term(random, "company_forms")
        return random.choice([name, name + form, name + form, form + name])

    def _sample_address(self, random: Random) -> str:
        prefecture = self._sample_term(random, "prefectures")
        city, town = random.choices(self._corpus.place_names, k=2)
        return random.choice(
            [
                f"{prefecture}{city}{random.choice('市市郡')}",
                f"市{town}町{random.randint(1, 999)}{random.choice(['番地', '-1', '丁目'])}",
                f"{prefecture}産{self._sample_term(random, 'rice_varieties')}",
            ]
        )

    def _sample_prose(self, random: Random) -> str:
        if random.random() < 0.35:
            return self._sample_term(random, "small_print")
        first, second = random.choices(self._corpus.common_words, k=2)
        template = random.choices(["{}", "「{}」", "({})", "【{}】"], [12, 1, 1, 1])[0]
        return template.format(first) + self._sample_term(random, "particles") + second

    def _sample_latin(self, random: Random) -> str:
        is_name = random.random() < 0.65
        text = random.choice(
            self._corpus.latin_names if is_name else self._corpus.vocabulary["latin_terms"]
        )
        return random.choices([text, text.upper(), text.lower()], [4, 5, 1])[0]
