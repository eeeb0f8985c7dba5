"""From a link to the bytes of a file."""
