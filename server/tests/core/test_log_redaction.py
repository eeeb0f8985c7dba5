import pytest
from fastapi.exceptions import ResponseValidationError
from pydantic import TypeAdapter, ValidationError

from moftah.core.logging import redact_quoted_data


@pytest.mark.parametrize(
    "convert_error",
    [lambda error: error, lambda error: ResponseValidationError(error.errors())],
    ids=["pydantic", "fastapi"],
)
def test_validation_error_is_logged_without_its_input(convert_error):
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python("session-token")

    event = redact_quoted_data(None, "error", {"exception": str(convert_error(raised.value))})

    assert "valid integer" in event["exception"]
    assert "session-token" not in event["exception"]
