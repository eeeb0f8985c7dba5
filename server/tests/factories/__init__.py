"""Functions that insert a valid record. Keyword arguments override the defaults."""
