from okawari.errors import ApiError


class GroupNotFoundError(ApiError):
    """The group does not exist, or the user is not a member."""

    status_code = 404
    code = "group_not_found"


class OwnerRequiredError(ApiError):
    status_code = 403
    code = "owner_required"


class MemberNotFoundError(ApiError):
    status_code = 404
    code = "member_not_found"


class InviteNotFoundError(ApiError):
    """The code is unknown, expired or replaced."""

    status_code = 404
    code = "invite_not_found"


class GroupFullError(ApiError):
    status_code = 409
    code = "group_full"


class TooManyGroupsError(ApiError):
    status_code = 409
    code = "too_many_groups"
