from moftah.core.errors import InvalidInputError


class UnsupportedFileTypeError(InvalidInputError):
    code = "unsupported_file_type"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"


class UnknownUploadError(InvalidInputError):
    code = "unknown_upload"
