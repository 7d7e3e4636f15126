"""The meaning of a figure, from the label printed before it."""

import re
from enum import Enum, auto


class FigureRole(Enum):
    GRAND_TOTAL = auto()
    TOTAL = auto()
    # What is left of a wide 合計 after OCR: 言十, 台計, 合.
    TOTAL_FRAGMENT = auto()
    # A part of the total, or all of it on a slip that has no total line: 運賃, 通行料金, 金額.
    CHARGE = auto()
    PAYMENT = auto()
    SUBTOTAL = auto()
    TAX_BASE = auto()
    TAX = auto()
    TENDERED = auto()
    CHANGE = auto()
    DISCOUNT = auto()
    # Not part of the payment: points, balances, counts, identifiers.
    UNRELATED = auto()
    UNKNOWN = auto()


TOTAL_ROLES = (FigureRole.GRAND_TOTAL, FigureRole.TOTAL, FigureRole.TOTAL_FRAGMENT)

_TAX_INCLUDED_NOTE = re.compile(r"(?<=\w)\([^()]*[込含][^()]*\)")
# The first match wins, so that お預り合計 and 税合計 are not totals.
_ROLE_PATTERNS = [
    (role, re.compile(pattern, re.IGNORECASE))
    for role, pattern in (
        (
            FigureRole.UNRELATED,
            r"[ポボホ]°?イント|point|残[高額]|点数|[個人枚通]数|数量|単価|累計|限度",
        ),
        (FigureRole.UNRELATED, r"番号|no\W*$|tel|fax|電話|〒|コード|[#@]$|期限|有効|印紙|あと$"),
        (FigureRole.CHANGE, r"[釣鈞]|お[つっ]り|つり銭|change"),
        (FigureRole.TENDERED, r"預|あずか|投入|tender"),
        (FigureRole.TOTAL, r"(?:合計|金額|総額)\W?(?:消費)?税等?込|^税込(?:合計|金額|総額)|引後"),
        (FigureRole.DISCOUNT, r"値引|割引|値下|クーポン|還元"),
        (FigureRole.TAX_BASE, r"象|タイショウ|課税(?!額)|税[抜拔]|本体|%.*(?:売上|商品|小計)"),
        (FigureRole.SUBTOTAL, r"小[計言]|商品(?:合?計|代金)|sub\W?total"),
        (FigureRole.TAX, r"税(?!込)|消費|tax|^\W*[内外]\d+%"),
        (FigureRole.GRAND_TOTAL, r"総合?計|総額|領[収收]金?額|請求(?:金?額|合計)"),
        (FigureRole.TOTAL, r"(?:^|[^一-龥]|買上|支払|利用|売上)合[計言]"),
        (FigureRole.TOTAL, r"会計|買い?上げ?(?:計|金?額)|total"),
        # 金 directly before a figure, or 金額 with its second character misread.
        (FigureRole.CHARGE, r"(?<![一-龥])金\W*$|^金[^券]\W*$|一金"),
        (FigureRole.PAYMENT, r"支払|入金|商品券|金券|現[金計言]|決済|[掛信][計言]|交通系"),
        (FigureRole.PAYMENT, r"カード|マネー|pay|cash|credit|visa|master|jcb"),
        # What is left of クレジット after OCR, but not the end of デポジット.
        (FigureRole.PAYMENT, r"[ク夕].?ジ|(?<![ホボポ°\u309a])ジッ"),
        (FigureRole.TOTAL_FRAGMENT, r"^\W*(?:合?.?計十?|合?.?言十|[合台].?)\W*(?:\d+点)?$"),
        (FigureRole.CHARGE, r"合計|金額|料金|運賃|代金|会費|金\W*$"),
        (FigureRole.CHARGE, r"(?:利用|精算|売上)額|(?:通行|駐車|宿泊)料"),
    )
]


def classify_label(label: str) -> FigureRole:
    """Return the role that `label`, which has no white space, gives to the figure after it."""
    label = _TAX_INCLUDED_NOTE.sub("", label)
    return next(
        (role for role, pattern in _ROLE_PATTERNS if pattern.search(label)), FigureRole.UNKNOWN
    )
