"""From the bytes of a file to units: read cells, map columns, parse values. No I/O."""
