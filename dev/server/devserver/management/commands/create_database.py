from typing import Any

import psycopg
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from psycopg import sql
from redis.exceptions import RedisError

from config.redis import get_redis_client


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis are reachable, and create the database if missing."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        try:
            get_redis_client().ping()
        except RedisError as error:
            raise CommandError(f"Redis is not reachable at REDIS_URL: {error}") from error
        try:
            create_database(recreate=recreate)
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from error


def create_database(*, recreate: bool) -> None:
    name = settings.DATABASES["default"]["NAME"]
    identifier = sql.Identifier(name)
    with psycopg.connect(
        settings.DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=3
    ) as connection:
        if recreate:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
