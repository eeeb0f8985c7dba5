from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from moftah.core.schemas import ApiModel, Name
from moftah.members.schemas import Email, MemberProfile, normalize_email

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class Credentials(ApiModel):
    email: Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
    password: Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]


class LoginResponse(ApiModel):
    token: str
    member: MemberProfile


class InitialAdmin(ApiModel):
    email: Email
    full_name: Name
    password: NewPassword
