"""Normalization of phone numbers to E.164, with Egypt as the default region."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from moftah.core.text import strip_format_characters

DEFAULT_REGION = "EG"
MAX_PHONE_INPUT_LENGTH = 50


def normalize_phone(text: str) -> str:
    """Return text in E.164. A number with another country code keeps it."""
    invalid_phone = PydanticCustomError("invalid_phone", "value is not a valid phone number")
    try:
        number = phonenumbers.parse(strip_format_characters(text), DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone from error
    if not phonenumbers.is_valid_number(number):
        raise invalid_phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_egyptian_mobile(text: str) -> str:
    phone = normalize_phone(text)
    number = phonenumbers.parse(phone)
    if (
        phonenumbers.region_code_for_number(number) != DEFAULT_REGION
        or phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.MOBILE
    ):
        raise PydanticCustomError("not_egyptian_mobile", "value is not an Egyptian mobile number")
    return phone


PhoneInput = Annotated[str, StringConstraints(max_length=MAX_PHONE_INPUT_LENGTH)]
Phone = Annotated[PhoneInput, AfterValidator(normalize_phone)]
EgyptianMobile = Annotated[PhoneInput, AfterValidator(normalize_egyptian_mobile)]
