import unicodedata

from email_validator import EmailNotValidError, validate_email

from okawari.auth.errors import InvalidEmailError


def normalize_email(email: str) -> str:
    """Return the ASCII, lower-case form that identifies an account.

    NFKC converts the full-width characters that a Japanese keyboard produces.
    """
    candidate = unicodedata.normalize("NFKC", email).strip()
    try:
        validated = validate_email(candidate, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise InvalidEmailError("email is not a valid address") from error
    return f"{validated.local_part}@{validated.ascii_domain}".lower()
