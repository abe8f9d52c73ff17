"""Alembic migrations, which run unchanged on SQLite and PostgreSQL."""
