def grant_editor_role(app, email, *options, answer=None):
    return app.test_cli_runner().invoke(
        args=["grant-role", email, "editor", *options], input=answer
    )


def test_granted_role_applies_to_an_existing_session(app, member, client):
    grant_editor_role(app, member.email.upper(), "--yes")

    assert client.get("/me").json["role"] == "editor"


def test_declined_confirmation_keeps_the_role(app, member, client):
    grant_editor_role(app, member.email, answer="n\n")

    assert client.get("/me").json["role"] == "member"


def test_unknown_email_is_an_error(app):
    result = grant_editor_role(app, "nobody@example.com", "--yes")

    assert "No account has the email nobody@example.com" in result.output
