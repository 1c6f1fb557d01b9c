"""Scheduling, storing and delivering reminders."""
