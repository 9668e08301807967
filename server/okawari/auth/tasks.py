from celery import shared_task

from okawari.auth.mail import send_code_message
from okawari.auth.schemas import Language
from okawari.settings import Settings

SEND_SIGN_IN_CODE_TASK = "auth.send_sign_in_code"


class MailDeliveryError(Exception):
    """Replaces smtplib's errors, whose text holds the address and which Celery would log."""


@shared_task(
    name=SEND_SIGN_IN_CODE_TASK,
    autoretry_for=(MailDeliveryError,),
    retry_backoff=2,
    max_retries=5,
)
def send_sign_in_code(email: str, code: str, language: Language) -> None:
    try:
        send_code_message(Settings(), email, code, language)
    except OSError as error:
        raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
