from moftah.core.errors import ConflictError


class SourceRetiredError(ConflictError):
    code = "sheet_source_retired"


class SourceHasUrlError(ConflictError):
    code = "sheet_source_has_url"


class SourceHasNoFileError(ConflictError):
    code = "sheet_source_has_no_file"


class RunNotWaitingError(ConflictError):
    code = "sheet_run_not_waiting"


class RunHasUnresolvedColumnsError(ConflictError):
    code = "sheet_columns_unresolved"
