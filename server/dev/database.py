import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or "postgres"
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
