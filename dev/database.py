"""Creates or drops the database that DATABASE_URL names: `python -m dev.database create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def main(action: str) -> None:
    database_url = os.environ["DATABASE_URL"]
    name = str(conninfo_to_dict(database_url)["dbname"])
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=10
        )
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL does not answer. Start it, or set DATABASE_URL.\n{error}")
    with connection:
        exists = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount
        if action == "create" and not exists:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        if action == "drop" and exists:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


if __name__ == "__main__":
    main(sys.argv[1])
