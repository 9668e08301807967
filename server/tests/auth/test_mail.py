import asyncio
import smtplib

import pytest

from dev.mail_sink import MailSink
from dev.processes import WORKER_COMMAND, find_free_port, run_process, wait_until
from okawari.auth.mail import send_code_message
from okawari.auth.tasks import SEND_SIGN_IN_CODE_TASK, MailDeliveryError, send_sign_in_code
from okawari.task_queue import CeleryTaskQueue, create_celery_app

EMAIL = "cook@example.com"


@pytest.fixture
def sink():
    return MailSink()


@pytest.fixture
async def smtp_settings(settings, sink):
    async with sink.listen() as port:
        smtp = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_username": None}
        yield settings.model_copy(update={**smtp, "smtp_security": "none"})


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [
        ("en", "012345 is your Okawari sign-in code", "for the next 10 minutes"),
        ("ja", "Okawari の確認コード: 012345", "10分間"),
    ],
)
async def test_the_code_is_mailed_in_the_language_of_the_user(
    smtp_settings, sink, language, expected_subject, expected_text
):
    await asyncio.to_thread(send_code_message, smtp_settings, EMAIL, "012345", language)

    message = sink.messages_by_address[EMAIL]
    assert message["Subject"] == expected_subject
    assert expected_text in message.get_content()


async def test_no_code_is_sent_when_the_server_lacks_the_required_starttls(smtp_settings, sink):
    settings = smtp_settings.model_copy(update={"smtp_security": "starttls"})

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await asyncio.to_thread(send_code_message, settings, EMAIL, "012345", "en")

    assert sink.messages_by_address == {}


def test_a_delivery_failure_names_neither_the_address_nor_the_code(monkeypatch):
    monkeypatch.setenv("ENVIRONMENT", "development")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(find_free_port()))

    with pytest.raises(MailDeliveryError, match=r"^SMTP .* with ConnectionRefusedError$"):
        send_sign_in_code(EMAIL, "012345", "en")


async def test_the_worker_delivers_a_queued_code_without_logging_it(smtp_settings, sink, tmp_path):
    environment = {
        "ENVIRONMENT": "development",
        "LOG_LEVEL": "INFO",
        "REDIS_KEY_PREFIX": smtp_settings.redis_key_prefix,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_settings.smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_USERNAME": "",
    }
    log_path = tmp_path / "worker.log"
    task_queue = CeleryTaskQueue(create_celery_app(smtp_settings))
    await task_queue.enqueue(SEND_SIGN_IN_CODE_TASK, EMAIL, "012345", "en")

    def run_worker_until_delivery():
        with log_path.open("wb") as log, run_process(WORKER_COMMAND, environment, log):
            wait_until(lambda: sink.get_code(EMAIL))

    await asyncio.to_thread(run_worker_until_delivery)

    assert sink.get_code(EMAIL) == "012345"
    assert SEND_SIGN_IN_CODE_TASK in log_path.read_text()
    assert "012345" not in log_path.read_text()
