import asyncio
import re

import pytest

FULL_WIDTH_DIGITS = str.maketrans("0123456789", "０１２３４５６７８９")


def get_error(response):
    return response.status_code, response.json()["code"]


async def fail_ten_times_across_two_codes(form, advance_time):
    for _ in range(2):
        await form.receive_code()
        await form.guess_wrongly(5)
        await advance_time("61 seconds")


async def test_the_code_signs_in_and_creates_the_account(form, create_client):
    code = await form.receive_code()

    token = (await form.verify(code)).json()["token"]

    account = (await create_client(token).get("/account")).json()
    assert (account["email"], account["displayName"]) == ("cook@example.com", "")


async def test_the_mail_task_gets_the_address_a_six_digit_code_and_the_language(form, task_queue):
    await form.request_code(language="ja")

    ((_, email, code, language),) = task_queue.tasks
    assert (email, language) == ("cook@example.com", "ja")
    assert re.fullmatch(r"[0-9]{6}", code)


@pytest.mark.parametrize("email", [" Alice@Example.COM ", "ａｌｉｃｅ＠ｅｘａｍｐｌｅ．ｃｏｍ"])
async def test_another_spelling_of_an_address_reaches_the_same_account(form, alice, email):
    response = await form.verify(await form.receive_code(email), email)

    assert response.json()["account"]["id"] == str(alice.id)


async def test_a_code_may_have_spaces_and_full_width_digits(form):
    code = (await form.receive_code()).translate(FULL_WIDTH_DIGITS)

    response = await form.verify(f" {code[:3]}\u3000{code[3:]}")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email", ["", "cook", "cook@", "a@example.com\r\nBcc: b@example.com", "a@example.com, b@x.com"]
)
async def test_an_invalid_address_is_refused(form, email):
    assert get_error(await form.request_code(email)) == (422, "invalid_email")


async def test_the_code_is_stored_hashed(form, execute_sql):
    code = await form.receive_code()

    ((code_hash,),) = await execute_sql("SELECT code_hash FROM sign_in_codes")

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


async def test_a_code_works_once_even_when_sent_twice_concurrently(form):
    code = await form.receive_code()

    responses = await asyncio.gather(form.verify(code), form.verify(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_a_code_expires_after_ten_minutes(form, advance_time):
    code = await form.receive_code()
    await advance_time("601 seconds")

    assert get_error(await form.verify(code)) == (400, "code_expired")


async def test_a_code_does_not_sign_in_another_address(form):
    code = await form.receive_code()

    assert get_error(await form.verify(code, "other@example.com")) == (400, "code_expired")


async def test_a_new_code_replaces_the_previous_one(form, advance_time, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    previous_code = await form.receive_code()
    await advance_time("61 seconds")
    await form.receive_code()

    assert get_error(await form.verify(previous_code)) == (400, "code_incorrect")


async def test_four_wrong_guesses_leave_the_code_usable(form):
    code = await form.receive_code()
    await form.guess_wrongly(4)

    assert (await form.verify(code)).status_code == 200


async def test_five_wrong_guesses_end_the_code(form):
    code = await form.receive_code()
    await form.guess_wrongly(5)

    assert get_error(await form.verify(code)) == (400, "code_expired")


async def test_concurrent_guesses_cannot_exceed_five(form):
    await form.receive_code()

    responses = await asyncio.gather(*(form.verify("wrong") for _ in range(9)))

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 5


async def test_ten_failures_across_codes_lock_the_address(form, advance_time):
    await fail_ten_times_across_two_codes(form, advance_time)

    assert get_error(await form.request_code()) == (429, "sign_in_locked")
    assert get_error(await form.verify("000000")) == (429, "sign_in_locked")


async def test_the_lock_ends_after_a_day(form, advance_time):
    await fail_ten_times_across_two_codes(form, advance_time)
    await advance_time("1 day")
    code = await form.receive_code()
    await form.guess_wrongly(1)

    assert (await form.verify(code)).status_code == 200


async def test_resend_waits_sixty_seconds(form, task_queue):
    await form.receive_code()

    response = await form.request_code()

    assert get_error(response) == (429, "resend_too_soon")
    assert 1 <= int(response.headers["Retry-After"]) == response.json()["retryAfterSeconds"] <= 60
    assert len(task_queue.tasks) == 1


async def test_an_address_receives_at_most_ten_codes_an_hour(form, advance_time):
    for _ in range(10):
        await form.receive_code()
        await advance_time("61 seconds")

    assert get_error(await form.request_code()) == (429, "rate_limited")


async def test_responses_do_not_reveal_whether_an_account_exists(form, alice):
    async def collect_responses(email):
        responses = [
            await form.verify("wrong", email),
            await form.request_code(email),
            await form.verify("wrong", email),
        ]
        return [(response.status_code, response.json()) for response in responses]

    assert await collect_responses(alice.email) == await collect_responses("new@example.com")


async def test_a_suspended_account_cannot_sign_in(form, alice, execute_sql):
    await execute_sql("UPDATE users SET suspended_at = now()")

    response = await form.verify(await form.receive_code(alice.email), alice.email)

    assert get_error(response) == (403, "account_suspended")
