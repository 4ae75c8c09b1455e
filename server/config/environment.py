import environ

env = environ.Env()


def get_required_setting(name: str, description: str) -> str:
    """Return the environment variable `name`, or stop start-up with one message that names it."""
    value: str = env.str(name, default="")
    if not value:
        raise SystemExit(f"The environment variable {name} is not set. Set it to {description}.")
    return value
