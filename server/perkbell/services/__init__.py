"""Use cases. A function that changes data also commits it."""
