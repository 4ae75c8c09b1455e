"""Creates or drops the database that the settings name: `python -m dev.database create|drop`."""

import sys

import psycopg
from django.conf import settings
from psycopg import sql


def connect_to_server() -> psycopg.Connection:
    database = settings.DATABASES["default"]
    try:
        return psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=5,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL ({cause}). Start it, or set DATABASE_URL.") from error


def create_database(name: str) -> None:
    with connect_to_server() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_server() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


if __name__ == "__main__":
    run_command = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    run_command(settings.DATABASES["default"]["NAME"])
