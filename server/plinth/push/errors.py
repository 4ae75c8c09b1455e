"""Final outcomes of a sender. Any other exception makes the job retry."""


class UnregisteredTokenError(Exception):
    """The provider no longer delivers to the device token."""


class AlertRejectedError(Exception):
    """The provider refused the request, and would refuse it again."""
