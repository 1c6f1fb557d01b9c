"""Development and test tooling. The release works with this package deleted."""
