import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from okawari.auth.codes import CODE_LIFETIME
from okawari.auth.schemas import Language
from okawari.settings import Settings

SMTP_TIMEOUT_SECONDS = 15

SUBJECTS: dict[Language, str] = {
    "en": "{code} is your Okawari sign-in code",
    "ja": "Okawari の確認コード: {code}",
}
BODIES: dict[Language, str] = {
    "en": (
        "Enter this code in Okawari to sign in:\n\n{code}\n\n"
        "It works once, for the next {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    ),
    "ja": (
        "Okawari にログインするには、次の確認コードを入力してください。\n\n{code}\n\n"
        "このコードは{minutes}分間、1回だけ使えます。\n"
        "お心当たりがない場合は、このメールを破棄してください。\n"
    ),
}


def compose_code_message(sender: str, email: str, code: str, language: Language) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = SUBJECTS[language].format(code=code)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    body = BODIES[language].format(code=code, minutes=CODE_LIFETIME.seconds // 60)
    message.set_content(body, cte="quoted-printable")
    message["Content-Language"] = language
    return message


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    if settings.smtp_security == "tls":
        return smtplib.SMTP_SSL(
            settings.smtp_host,
            settings.smtp_port,
            timeout=SMTP_TIMEOUT_SECONDS,
            context=ssl.create_default_context(),
        )
    return smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS)


def send_code_message(settings: Settings, email: str, code: str, language: Language) -> None:
    message = compose_code_message(settings.mail_sender, email, code, language)
    with connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username is not None:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        # The explicit recipient keeps header parsing from changing who receives the code.
        smtp.send_message(message, to_addrs=[email])
