"""An invented catalog and the test logins, dated relative to today."""
