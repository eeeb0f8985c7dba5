class ReleaseError(Exception):
    """An update cannot be published or rolled back; the message tells the operator why."""
