from okawari.errors import ApiError


class TooManyDishRequestsError(ApiError):
    status_code = 409
    code = "too_many_dish_requests"
