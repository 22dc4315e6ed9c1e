from sqlalchemy import Engine, event


def count_queries(client, url):
    """Return the number of SQL statements that one successful GET request executes."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    response = client.get(url)
    event.remove(Engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)
