"""Payee names."""

MAX_PAYEE_LENGTH = 100


def parse_payee(text: str) -> str | None:
    """Return `text` trimmed, or None unless it has 1 to `MAX_PAYEE_LENGTH` code points.

    The name is not normalised: NFKC would rewrite ㈱ and some variant kanji of surnames.
    """
    payee = text.strip()
    return payee if 1 <= len(payee) <= MAX_PAYEE_LENGTH else None
