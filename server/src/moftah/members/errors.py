from moftah.core.errors import ConflictError


class EmailInUseError(ConflictError):
    code = "email_in_use"

    def __init__(self, email: str) -> None:
        super().__init__(f"an account with email={email} already exists")


class AccessUnchangedError(ConflictError):
    """Another admin has already suspended, deactivated or reactivated the account."""

    code = "access_unchanged"


class MemberDeletedError(ConflictError):
    code = "member_deleted"


class DeletionNotRequestedError(ConflictError):
    code = "deletion_not_requested"


class InvitationNotPendingError(ConflictError):
    code = "invitation_not_pending"


class SelfDeactivationError(ConflictError):
    code = "cannot_deactivate_self"


class LastAdminError(ConflictError):
    code = "last_active_admin"
