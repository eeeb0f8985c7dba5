from sqlalchemy import text

from moftah.core.models import Base
from tests.support.database import build_delete_all_statement


class DatabaseSnapshot:
    """A copy of every table, held in temporary tables of connection."""

    def __init__(self, connection):
        self.connection = connection
        connection.execute(text("SET synchronous_commit = off"))
        insertions = []
        for name, table in Base.metadata.tables.items():
            columns = ", ".join(f'"{item.name}"' for item in table.columns if not item.computed)
            connection.execute(text(f"CREATE TEMP TABLE {name}_copy AS TABLE {name}"))
            insertions.append(
                f"_{name} AS (INSERT INTO {name} ({columns}) OVERRIDING SYSTEM VALUE "
                f"SELECT {columns} FROM {name}_copy)"
            )
        connection.commit()
        # In one statement, foreign keys are checked only at its end.
        self.insert_statement = text(f"WITH {', '.join(insertions)} SELECT")

    def restore_rows(self):
        self.connection.execute(build_delete_all_statement())
        self.connection.execute(self.insert_statement)
        self.connection.commit()
