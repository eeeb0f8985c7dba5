"""Seeded demo data. Every name in it is invented."""
