import re
from uuid import uuid4


def collect_editor_status_codes(client):
    """Return the status code of every method of every /editor route, by "METHOD path"."""
    return {
        f"{method} {rule.rule}": client.open(
            re.sub(r"<[^>]+>", str(uuid4()), rule.rule), method=method
        ).status_code
        for rule in client.application.url_map.iter_rules()
        if rule.rule.startswith("/editor")
        for method in rule.methods - {"OPTIONS"}
    }


def test_every_editor_route_answers_403_to_member(client):
    status_codes = collect_editor_status_codes(client)

    assert "PATCH /editor/privileges/<uuid:row_id>" in status_codes
    assert status_codes == dict.fromkeys(status_codes, 403)


def test_every_editor_route_answers_401_without_token(anonymous_client):
    assert set(collect_editor_status_codes(anonymous_client).values()) == {401}
