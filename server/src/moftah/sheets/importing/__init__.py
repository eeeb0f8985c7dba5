"""From parsed units to the inventory: stage, compare, apply."""
