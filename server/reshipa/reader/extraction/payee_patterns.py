"""General receipt vocabulary that marks text as a name, or as something else."""

import re


def _compile_alternatives(*patterns: str) -> re.Pattern[str]:
    return re.compile("|".join(patterns), re.IGNORECASE)


ADDRESS = _compile_alternatives(
    r"〒|[都道府県].{1,6}[市区郡町](?![場役営立民])|^.{1,4}市.{1,4}[区町]$",
    r"[市区郡町村].*[0-9](?:-|番|丁目(?!.*店)|$)",
)
BUILDING = re.compile(r"ビル|タワー|構内")
CONTACT_DETAIL = _compile_alternatives(
    ADDRESS.pattern, r"TEL|電話|(?<![0-9])0[0-9]{1,3}-[0-9]{2,4}-|登録番号|T[0-9]{13}"
)
PRICE = re.compile(r"¥[0-9]|[0-9]円(?!ショップ|均一)")
ADDRESSEE = re.compile(r"(?<!客)[様樣]|御中|殿$|さま$|宛名")
NAMED_ADDRESSEE = re.compile(r"^[^領]{2,}(?<![客名])[様樣殿]")

NOT_A_NAME = _compile_alternatives(
    ADDRESS.pattern,
    # Titles.
    r"領.?[収收取]|[収收][書証]|^領|レシート|receipt|invoice|明細|[上用伝]票|証明|請求書|納品書|控",
    # Greetings and other sentences.
    r"ありがと|有難|ござい|[ぁ-ん]ま[すせ]|ま[すせ]$|ました|です|[だ下]さい|いたし|毎度|。|!$",
    r"[ごお御](?:来店|利用|買|越|待|客|乗車)|thank|welcome|募集|営業中|として|^但|上記",
    # Labels of other fields.
    r"番号|(?<![a-z])no(?![a-z])|営業時間|定休|担当|責任|レジ(?![ャデ])|時刻|月日|日付|取引|発行$|乗車券",
    r"[合小]計|金額|料金|運賃|対象|印紙|付につき|税(?!理士)|内訳|商品|点数|[割値]引",
    r"支払|現[金計]|クレジット|カード|ポイント|お[預釣]|利用日|軽減",
    r"[入人出]庫|[精清]算|駐車[番時位券]|車室",
    # Codes, quantities and web addresses.
    r"[:;@#]|https?|www|\.(?:jp|com)|[0-9]-[0-9]|(?<![a-z0-9])[0-9]{4}|[0-9]{5}",
    r"[0-9](?:[年月日時点個名枚階]|F$)",
)

COMPANY_FORM = _compile_alternatives(
    r"(?:株式|有限|合同|合資|合名)会社|\([株有同]\)|協同組合|Co\.,? ?Ltd|Inc\.",
    r"(?:社団|財団|医療|学校|活動|行政|福祉|NPO)法人",
)
TRADE_WORD = _compile_alternatives(
    r"タクシー|ホテル|パーキング|パーク(?!.*店)|駐車場|郵便局|スーパー|ストア|ドラッグ|薬局|高速道路",
    r"(?:[商書酒茶具花貨理琲]店|交通|鉄道|石油|印刷|商会|商事|工業|公社|協会|組合)$",
    r"(?:[堂屋亭庵舗館房]|事務[所局]|販売[所店]|センター)$",
)
BRANCH = re.compile(r"(?:店|ショップ|所|口|SS)$")
# Place names are written in kanji, so a run of kana is usually a brand.
KANA_WORD = re.compile(r"[ぁ-んァ-ヶー]{3}")
SLOGAN = re.compile(r"[、~〜!?「」を]|,.*,|の.*の|・.*の|の.*・|[^ぁ-ん][がではにへ]$")
