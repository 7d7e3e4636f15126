"""Arabic, kanji and mixed numerals: 1280, 二〇二四, 参千弐百, 3万5千."""

KANJI_NUMERALS = "〇零一壱二弐三参四五伍六七八九十拾百佰千阡仟万萬"
_CANONICAL_FORMS = str.maketrans(KANJI_NUMERALS, "001122334556789十十百百千千千万万")
_UNITS = (("万", 10_000), ("千", 1_000), ("百", 100), ("十", 10))


def parse_numeral(text: str) -> int | None:
    """Return the value of `text`, or None if its units are out of order.

    `text` is one or more ASCII digits and `KANJI_NUMERALS`.
    """
    numeral = text.translate(_CANONICAL_FORMS)
    for unit, unit_value in _UNITS:
        if unit in numeral:
            head, _, tail = numeral.partition(unit)
            multiplier = parse_numeral(head) if head else 1
            remainder = parse_numeral(tail) if tail else 0
            if multiplier is None or remainder is None or max(multiplier, remainder) >= unit_value:
                return None
            return multiplier * unit_value + remainder
    return int(numeral)
