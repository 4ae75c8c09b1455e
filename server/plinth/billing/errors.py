from plinth.core.errors import ApiError, ConflictError, InvalidRequestError


class InvalidPurchaseError(InvalidRequestError):
    def __init__(self, message: str) -> None:
        super().__init__("purchase_invalid", message)


class InactivePurchaseError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("purchase_inactive", "The subscription is expired, refunded, paused or unpaid.")


class OtherStudioPurchaseError(ConflictError):
    def __init__(self) -> None:
        super().__init__("purchase_of_other_studio", "The subscription was not bought for this studio.")


class StoreUnreachableError(ApiError):
    """The store gave no usable response, so the state of the purchase is unknown."""

    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__("store_unreachable", message)
