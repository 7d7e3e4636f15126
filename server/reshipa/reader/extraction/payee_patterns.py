"""General receipt vocabulary that marks text as a name, or as something else."""

import re

_ADDRESS = (
    r"〒|[都道府県].{1,6}[市区郡町](?![場役営立民])|[市区郡町村].*[0-9](?:-|番|丁目(?!.*店)|$)|[0-9]-[0-9]|[0-9][F階]"
    r"|^.{1,4}市.{1,4}[区町]$"
)
_TITLE = (
    r"領.?[収收取]|[収收][書証]|^領|レシート|receipt|invoice|明細|[上用]票|証明|請求書|納品書|控"
)
_SENTENCE = (
    r"ありがと|有難|ござい|[ぁ-ん]ま[すせ]|ま[すせ]$|ました|です|[だ下]さい|いたし|[ごお御](?:来店|利用|買|越|待|客|乗車)"
    r"|。|!$|thank|welcome|募集|として|^但|上記|毎度"
)
_FIELD_LABEL = (
    r"番号|no[.:]?[0-9]|no\.|営業時間|定休|担当|責任|レジ(?![ャデ])|[合小]計|金額|料金|運賃|対象|印紙|営業中"
    r"|税(?!理士)|内訳|支払|現金|クレジット|カード|ポイント|お[預釣]|[:;]|https?|www|\.(?:jp|com)|@"
    r"|(?<![a-z])[0-9]{4}|[0-9]{5}|[0-9][年月日時点個名枚]|付につき"
)

NOT_A_NAME = re.compile("|".join((_ADDRESS, _TITLE, _SENTENCE, _FIELD_LABEL)), re.IGNORECASE)
ADDRESSEE = re.compile(r"(?<!客)[様樣]|御中|殿$|さま$|宛名")
NAMED_ADDRESSEE = re.compile(r"^[^領]{2,}(?<![客名])[様樣殿]")
PRICE = re.compile(r"¥[0-9]|[0-9]円(?!ショップ|均一)")
CONTACT_DETAIL = re.compile(rf"{_ADDRESS}|TEL|電話|登録番号|T[0-9]{{13}}", re.IGNORECASE)
COMPANY_FORM = re.compile(
    r"(?:株式|有限|合同|合資|合名)会社|\([株有同]\)|(?:社団|財団|医療|学校|活動|行政|福祉|NPO)法人"
    r"|協同組合|Co\.,? ?Ltd|Inc\.",
    re.IGNORECASE,
)
TRADE_WORD = re.compile(
    r"タクシー|ホテル|パーキング|駐車場|郵便局|スーパー|ストア|ドラッグ|薬局|高速道路"
    r"|(?:[商書酒茶具花貨理]店|交通|鉄道|石油|印刷|旅館|食堂|商会|商事|工業|公社|協会|組合|[堂屋亭庵舗館]"
    r"|事務[所局]|販売[所店]|センター)$"
)
BRANCH = re.compile(r"(?:店|ショップ|所|口|SS)$")
SLOGAN = re.compile(r"[、~〜!?「」を]|,.*,|の.*の|・.*の|の.*・")
