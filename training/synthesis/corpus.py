"""Reads the sources of training text."""

import csv
import tomllib
import unicodedata
from dataclasses import dataclass
from pathlib import Path

from paths import DATA_DIRECTORY, IPADIC_DIRECTORY


@dataclass(frozen=True)
class Corpus:
    brand_names: list[str]
    brand_readings: list[str]
    latin_names: list[str]
    breweries: list[str]
    common_words: list[str]
    proper_nouns: list[str]
    place_names: list[str]
    vocabulary: dict[str, list[str]]


def read_ipadic_words(*table_names: str) -> list[str]:
    words: set[str] = set()
    for table_name in table_names:
        rows = (IPADIC_DIRECTORY / f"{table_name}.csv").read_text(encoding="euc_jp").splitlines()
        words.update(unicodedata.normalize("NFKC", row.partition(",")[0]) for row in rows)
    return sorted(words)


def read_vocabulary() -> dict[str, list[str]]:
    sections = tomllib.loads((DATA_DIRECTORY / "vocabulary.toml").read_text(encoding="utf-8"))
    return {
        name: [entry.replace("_", " ") for entry in entries.split()]
        for name, entries in sections.items()
    }


def remove_diacritics(text: str) -> str:
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()


def read_corpus(brands_path: Path) -> Corpus:
    with brands_path.open(encoding="utf-8") as file:
        rows = list(csv.DictReader(file))

    def list_values(*columns: str) -> list[str]:
        cells = (unicodedata.normalize("NFKC", row[column]) for row in rows for column in columns)
        return sorted({value for cell in cells for value in cell.split("|") if value})

    return Corpus(
        brand_names=list_values("name", "aliases"),
        brand_readings=list_values("kana"),
        latin_names=[remove_diacritics(name) for name in list_values("romaji", "brewery_romaji")],
        breweries=list_values("brewery"),
        common_words=read_ipadic_words("Noun", "Noun.verbal", "Noun.adjv", "Adverb"),
        proper_nouns=read_ipadic_words("Noun.name", "Noun.proper"),
        place_names=read_ipadic_words("Noun.place"),
        vocabulary=read_vocabulary(),
    )
