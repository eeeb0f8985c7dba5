"""The server's development entry point. Nothing in src/ imports from here."""
