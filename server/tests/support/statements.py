from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement that any engine executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
