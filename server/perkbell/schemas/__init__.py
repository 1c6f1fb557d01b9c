"""Request and response bodies. They generate openapi.json and the limits of the forms."""
