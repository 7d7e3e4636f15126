import pytest

from tests.helpers.factories import create_feedback, create_image

ENTRY_FORM = {
    "amount_yen": "1280",
    "receipt_date": "2024-05-12",
    "payee": "あおば文具店",
    "category": "事務費",
    "purpose": "コピー用紙",
}


@pytest.fixture
def entry_path(browser, member):
    record = member.send_receipt()
    browser.post("/imports")
    return f"/receipts/{record['id']}"


def test_list_redirects_to_sign_in_after_sign_out(browser):
    browser.post("/sign-out")

    assert browser.get("/").location == "/sign-in"


@pytest.mark.parametrize("expected", ["若葉交通", "2024/06/03", "¥2,340"])
def test_read_from_camera_lists_the_sent_values(browser, member, expected):
    member.send_receipt(payee="若葉交通", receiptDate="2024-06-03", amountYen=2340)

    assert expected in browser.post("/imports", follow_redirects=True).text


def test_entry_has_the_sent_image(browser, entry_path):
    assert browser.get(f"{entry_path}/image").data == create_image()


def test_entry_is_hidden_from_another_login(browser, entry_path):
    browser.post("/sign-in", data={"external_user_id": "staff-1"})

    assert browser.get(entry_path).status_code == 404


def test_reset_removes_the_entry(browser, dev_client, entry_path):
    dev_client.post("/dev/reset")

    assert browser.get(entry_path).status_code == 404


def test_html_in_a_payee_is_escaped(browser, member):
    member.send_receipt(payee="<b>若葉</b>")

    assert "&lt;b&gt;若葉&lt;/b&gt;" in browser.post("/imports", follow_redirects=True).text


def test_edit_accepts_a_full_width_amount(browser, entry_path):
    browser.post(entry_path, data={**ENTRY_FORM, "amount_yen": "１，３００円"})

    assert "¥1,300" in browser.get("/").text


def test_invalid_edit_names_the_limit(browser, entry_path):
    response = browser.post(entry_path, data={**ENTRY_FORM, "amount_yen": "0"})

    assert "1〜9,999,999円で入力してください。" in response.text


def test_invalid_edit_keeps_the_typed_text(browser, entry_path):
    response = browser.post(entry_path, data={**ENTRY_FORM, "payee": " "})

    assert 'value="コピー用紙"' in response.text


def test_controls_page_sets_the_checked_controls(browser, dev_client):
    dev_client.put("/dev/controls", json={"useStubReader": True})

    browser.post("/controls", data={"rejectUploads": "on"})

    assert dev_client.get("/dev/controls").json == {"rejectUploads": True, "useStubReader": False}


def test_controls_page_shows_the_current_controls(browser, dev_client):
    dev_client.put("/dev/controls", json={"useStubReader": True})

    assert 'name="useStubReader" checked' in browser.get("/controls").text


def test_controls_page_expires_sessions(browser, member):
    browser.post("/controls/expire-sessions")

    assert member.get("/receipts").status_code == 401


def test_html_in_captured_mail_is_escaped(browser, member):
    member.post("/feedback", json=create_feedback(comment="<b>便利</b>"))

    assert "&lt;b&gt;便利&lt;/b&gt;" in browser.get("/mail").text
