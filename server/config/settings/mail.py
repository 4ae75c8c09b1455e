from config.environment import env, get_required_setting

_smtp = env.email_url_config(get_required_setting("EMAIL_URL", "smtp+tls://user:password@host:587"))

EMAIL_BACKEND: str = _smtp["EMAIL_BACKEND"]
EMAIL_HOST = _smtp["EMAIL_HOST"]
EMAIL_PORT = _smtp["EMAIL_PORT"]
EMAIL_HOST_USER = _smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _smtp.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = get_required_setting("DEFAULT_FROM_EMAIL", "the sender address of Plinth's mail")
