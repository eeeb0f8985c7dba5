from moftah.core.errors import ConflictError, InvalidInputError


class DeveloperNameTakenError(ConflictError):
    code = "developer_name_taken"


class DeveloperInUseError(ConflictError):
    code = "developer_in_use"


class ProjectNameTakenError(ConflictError):
    code = "project_name_taken"


class ProjectInUseError(ConflictError):
    code = "project_in_use"


class LaunchAlreadyPublishedError(ConflictError):
    code = "launch_already_published"


class LaunchNotPublishedError(ConflictError):
    code = "launch_not_published"


class PhotosChangedError(ConflictError):
    code = "photos_changed"


class TooManyPhotosError(InvalidInputError):
    code = "too_many_photos"


class PlanExceedsPriceError(InvalidInputError):
    code = "plan_exceeds_price"


class PlanBalanceUnpaidError(InvalidInputError):
    code = "plan_balance_unpaid"


class PlanHasNoBalanceError(InvalidInputError):
    code = "plan_has_no_balance"
