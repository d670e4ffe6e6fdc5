"""Samples the digit-heavy small print of a label."""

from random import Random

KANJI_DIGITS = str.maketrans("0123456789.", "〇一二三四五六七八九・")


def sample_polishing_ratio(random: Random) -> str:
    ratio = random.choice([random.randint(18, 92), random.randrange(35, 75, 5)])
    if random.random() < 0.08:
        tens, units = divmod(ratio, 10)
        fraction = f"{tens}割{units}分" if units else f"{tens}割"
        return random.choice(["", "磨き"]) + fraction.translate(KANJI_DIGITS)
    if random.random() < 0.12:
        return random.choice(["精米歩合", ""]) + f"{ratio}%".translate(KANJI_DIGITS)
    if random.random() < 0.15:
        return random.choice(["", "", "純米吟醸", "大吟醸 ", "純米 "]) + str(ratio)
    headings = [
        "精米歩合",
        "精米歩合 ",
        "精米歩合:",
        "精米歩合/",
        "麹米",
        "掛米 ",
        "Ratio ",
        "",
        "",
    ]
    return f"{random.choice(headings)}{ratio}%"


def sample_alcohol_content(random: Random) -> str:
    whole = random.choice([random.randint(13, 19), random.randint(13, 19), random.randint(5, 45)])
    value = random.choice([f"{whole}", f"{whole}", f"{whole}.{random.randint(0, 9)}"])
    if random.random() < 0.2:
        return random.choice(
            [f"Alc.{value}%", f"ALC. {value}% BY VOL", f"{value}% vol", f"{whole}-{whole + 1}%"]
        )
    heading = random.choice(
        ["アルコール分", "アルコール分 ", "アルコール分:", "アルコール度数 ", "", ""]
    )
    amount = random.choice([f"{value}度", f"{value}度", f"{value}%", f"{whole}〜{whole + 1}度"])
    text = f"{whole}度以上{whole + 1}度未満" if random.random() < 0.2 else heading + amount
    return text.translate(KANJI_DIGITS) if random.random() < 0.12 else text


def sample_date(random: Random) -> str:
    year, era_year = random.randint(2005, 2039), random.randint(1, 31)
    month = f"{random.randint(1, 12):0{random.randint(1, 2)}}"
    separator = random.choice([".", ".", ".", ". ", "/", "-"])
    suffix = random.choice(
        ["", "", ".", f".{random.randint(1, 31):02}", f".{random.choice('ABCDEFHKNS')}"]
    )
    date = random.choice(
        [
            f"{year}{separator}{month}{suffix}",
            f"{year}{separator}{month}",
            f"{year % 100:02}{separator}{month}{suffix}",
            f"{random.choice(['', 'R', 'H'])}{era_year}{separator}{month}",
            f"{random.choice(['', '令和', '平成'])}{era_year}年{month}月",
            random.choice(
                [f"{year}年{month}月", f"{month}/{year}", f"{era_year}BY", f"令和元年{month}月"]
            ),
        ]
    )
    return random.choices(["", "製造年月 ", "製造年月:", "蔵出年月 "], [14, 4, 1, 1])[0] + date


def sample_other_number(random: Random) -> str:
    return random.choice(
        [
            random.choice(["", "内容量"])
            + random.choice(["720ml", "1800ml", "1.8L", "300mL", "180ml詰"]),
            f"日本酒度{random.choice('++-±')}{random.randint(0, 15)}",
            f"酸度{random.uniform(0.8, 2.9):.1f}",
            f"{random.randint(10, 999)}-{random.randint(0, 9999):04}",
            random.choice(["¥{:,}", "{:,}円", "No.{}", "{}"]).format(random.randint(1, 9999)),
            random.choice(["100%", "100%使用", f"{random.randint(5, 55)}°C"]),
        ]
    )
