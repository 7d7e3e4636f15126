from itertools import chain

from reshipa.reader.voting import vote_on_amount, vote_on_name, vote_on_registration_number
from tests.reader.text_lines import create_lines


def create_readings(*texts, **options):
    return (line.segments[0] for line in create_lines(*texts, **options))


def test_amount_that_recurs_is_kept():
    assert vote_on_amount(create_readings("¥100", "¥1,000", "¥1.000")).text in ("¥1,000", "¥1.000")


def test_readings_without_a_value_do_not_outvote_one_with_a_value():
    assert vote_on_amount(create_readings("¥1,00", "¥1,00", "¥1,000", "¥1,00")).text == "¥1,000"


def test_disagreement_lowers_the_scores():
    unanimous = vote_on_amount(create_readings("¥700", "¥700"))

    assert vote_on_amount(create_readings("¥700", "¥200", "¥700")).scores < unanimous.scores


def test_no_reading_is_requested_after_two_agree():
    readings = create_readings("¥700", "¥700", "¥200")

    vote_on_amount(readings)

    assert next(readings).text == "¥200"


def test_most_complete_reading_of_a_logo_is_kept():
    readings = create_readings("ひだりマート", "ひだまりマート", "ひだまりマト", score=0.8)

    assert vote_on_name(readings).text == "ひだまりマート"


def test_recurring_name_does_not_outvote_a_clearer_one():
    readings = chain(
        create_readings("ひだまりマート", score=0.99),
        create_readings("ひだりマート", "ひだりマート", score=0.97),
        create_readings("ひだまりマート", score=0.98),
    )

    assert vote_on_name(readings).text == "ひだまりマート"


def test_recurring_name_keeps_its_highest_scores():
    readings = chain(create_readings("若葉堂", score=0.99), create_readings("若葉堂", score=0.95))

    assert vote_on_name(readings).scores == (0.99, 0.99, 0.99)


def test_registration_number_with_a_correct_check_digit_is_kept():
    readings = create_readings("T9234567890128", "T9234567890123", "T9234567890128")

    assert vote_on_registration_number(readings).text == "T9234567890123"
