"""Interfaces to the world outside the server, and their production adapters."""
