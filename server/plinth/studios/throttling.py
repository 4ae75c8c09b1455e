from plinth.core.throttling import AccountRateLimit, RateLimit


class InviteMailRateLimit(AccountRateLimit):
    rate = "60/hour"


class JoinAccountRateLimit(AccountRateLimit):
    rate = "10/minute"


class JoinAddressRateLimit(RateLimit):
    rate = "100/hour"
