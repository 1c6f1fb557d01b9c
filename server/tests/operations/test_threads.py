"""`run_in_thread` forbids imports. Only a new process shows them: this one has the modules."""

import pickle
import sys

from dev.factories import PASSWORD, MembershipFactory, PrivilegeFactory
from perkbell.services.logos import ACCEPTED_FORMATS
from perkbell.services.sessions import create_session
from tests.operations.processes import build_environment, run_command
from tests.support.uploads import encode_blank_image, encode_upload
from tests.support.workbooks import build_workbook

ROWS = [
    ["Title", "Valid from", "Link", "Value", "Weekdays", "Größe €"],
    ["Crème brûlée", "3 March 2027", "https://bücher.example/", "12,50 €", "Mon-Fri", "½"],
    ["Déjà vu", "2027-03-31", "https://bank.example/", "1500 JPY", "Mié", "½"],
]
TEXT = "\n".join(map(";".join, ROWS))


def build_upload(path, content, **form):
    return {"method": "POST", "path": path, **encode_upload(content, **form)}


def list_requests(editor, org_id):
    spreadsheets = [
        *(TEXT.encode(encoding) for encoding in ("utf-8", "utf-8-sig", "utf-16", "cp1252")),
        "Название;Адрес\n1;Москва".encode("cp1251"),
        "名称;地址\n北京商店;上海市南京路".encode("gbk"),
        "Название;名称;שם;Όνομα;ชื่อ\n1;2".encode(),
        build_workbook(ROWS),
    ]
    credentials = {"email": editor.email, "password": PASSWORD}
    return [
        *(build_upload("/editor/logos", encode_blank_image(name)) for name in ACCEPTED_FORMATS),
        *(
            build_upload("/editor/imports/privileges", content, orgId=org_id, dryRun="false")
            for content in spreadsheets
        ),
        {"path": f"/editor/exports/privileges?orgId={org_id}"},
        {"path": "/reminders/calendar"},
        {"method": "POST", "path": "/auth/login", "json": credentials},
    ]


def test_first_requests_import_no_module_in_a_thread(settings, editor, tmp_path):
    privilege = PrivilegeFactory(renew_period="monthly", uses_per_period=1)
    MembershipFactory(profile=editor, organization=privilege.organization)
    headers = {"Authorization": f"Bearer {create_session(editor).token}"}
    requests = [{**item, "headers": headers} for item in list_requests(editor, privilege.org_id)]
    path = tmp_path / "requests.pickle"
    path.write_bytes(pickle.dumps(requests))

    command = [sys.executable, "-m", "tests.operations.thread_imports", path]
    result = run_command(command, build_environment(settings))

    assert result.returncode == 0, result.stderr
