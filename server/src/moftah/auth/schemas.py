from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from moftah.core.schemas import ApiModel, Name
from moftah.core.text import build_search_key
from moftah.members.schemas import Email, MemberProfile, normalize_email

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

# Not validated as an address: a malformed one is answered like any other unknown email.
AccountEmail = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
# A pasted code can contain spaces, direction marks and Arabic-Indic digits.
Code = Annotated[str, StringConstraints(max_length=50), AfterValidator(build_search_key)]


class Credentials(ApiModel):
    email: AccountEmail
    password: Password


class LoginResponse(ApiModel):
    token: str
    member: MemberProfile


class ResetRequest(ApiModel):
    email: AccountEmail


class CodeRedemption(ApiModel):
    email: AccountEmail
    code: Code
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class InitialAdmin(ApiModel):
    email: Email
    full_name: Name
    password: NewPassword
