async def insert_record(session, record):
    session.add(record)
    await session.flush()
    return record
