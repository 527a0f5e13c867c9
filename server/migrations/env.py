from alembic import context
from sqlalchemy import NullPool, create_engine

import dutyline.models  # noqa: F401  Registers every table for autogenerate and `alembic check`.
from dutyline.config import get_settings
from dutyline.database import Base

with create_engine(get_settings().sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
