"""Celery tasks. A task takes IDs, reloads its rows and is safe to run twice."""
