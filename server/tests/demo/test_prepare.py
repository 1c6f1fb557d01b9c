import pytest

from dev.prepare import prepare_services


@pytest.mark.parametrize(
    ("setting_name", "url_template", "service_name"),
    [
        ("database_url", "postgresql:///perkbell?host={directory}", "PostgreSQL"),
        ("redis_url", "unix://{directory}/absent.sock", "Redis"),
    ],
)
def test_unavailable_service_exits_with_one_line_that_names_it(
    settings, tmp_path, setting_name, url_template, service_name
):
    url = url_template.format(directory=tmp_path)

    with pytest.raises(SystemExit) as exit_info:
        prepare_services(settings.model_copy(update={setting_name: url}))

    [line] = exit_info.value.code.splitlines()
    assert line.startswith(service_name)
    assert setting_name.upper() in line
