"""The Perkbell server. `perkbell.application.create_app` is its entry point."""
