"""The columns of a branch file."""

from uuid import UUID

from perkbell.models import Branch
from perkbell.schemas.editor import BranchInput
from perkbell.services.imports.choices import LINE_SEPARATORS, format_list, parse_list
from perkbell.services.imports.fields import (
    ID_FIELD,
    ImportContext,
    ImportField,
    ImportKind,
    Values,
    fold_name,
)
from perkbell.services.imports.numbers import parse_coordinate

POSITION_ALIASES = "coordinates,position,gps,lat lon,lat lng,lat long,latitude longitude"
ALL_PRIVILEGES = "all"
NO_PRIVILEGES = "none"


def parse_privileges(text: str, context: ImportContext) -> list[UUID] | None:
    """Return None for all privileges."""
    if fold_name(text) == ALL_PRIVILEGES:
        return None
    if fold_name(text) == NO_PRIVILEGES:
        return []
    return [context.privileges.find_id(name) for name in parse_list(text, LINE_SEPARATORS)]


def format_privileges(privilege_ids: list[UUID], context: ImportContext) -> str:
    text = format_list(map(context.privileges.get_name, privilege_ids), LINE_SEPARATORS)
    is_keyword = fold_name(text) in (ALL_PRIVILEGES, NO_PRIVILEGES)
    return f'"{text}"' if is_keyword else text or NO_PRIVILEGES


def resolve_values(cell_values: Values, stored_values: Values) -> Values:
    if "privilege_ids" not in cell_values:
        return cell_values
    if cell_values["privilege_ids"] is not None:
        return {**cell_values, "has_all_privileges": False}
    # While it is true, `has_all_privileges` overrides the stored list, which need not change.
    privilege_ids = stored_values.get("privilege_ids")
    return {**cell_values, "has_all_privileges": True, "privilege_ids": privilege_ids}


def get_cell_values(values: Values) -> Values:
    return {**values, "privilege_ids": None} if values["has_all_privileges"] else values


def get_match_key(values: Values) -> str:
    name, address = fold_name(values["name"]), fold_name(values["address"].replace(",", " "))
    # Five decimals are about a meter. A spreadsheet may round the last digits when it saves.
    return f"{name}\n{address}\n{values['lat']:z.5f}\n{values['lon']:z.5f}"


FIELDS = [
    ID_FIELD,
    ImportField(
        "name",
        "Name",
        aliases="branch name,store name,shop name,location name,site name,outlet name,"
        "branch,store,shop,outlet,title,filiale,nom,nombre",
        required=True,
    ),
    ImportField(
        "address",
        "Address",
        aliases="street address,address 1,address line 1,street,street name,full address,"
        "store address,branch address,addr,adresse,strasse,rue,direccion",
        part_aliases=(
            "house number,house no,street number,hausnummer",
            "address 2,address line 2,street 2,suite",
            "address 3,address line 3",
            "city,town,locality,ort,stadt,ville,ciudad",
            "state,province,state province,county",
            "zip,zip code,postal code,postcode,plz,code postal",
            "country,land,pays",
        ),
        separator=", ",
        required=True,
    ),
    ImportField(
        "lat",
        "Latitude",
        lambda text, _context: parse_coordinate(text, "NS", position_index=0),
        aliases=f"breitengrad,latitud,{POSITION_ALIASES}",
        required=True,
    ),
    ImportField(
        "lon",
        "Longitude",
        lambda text, _context: parse_coordinate(text, "EW", position_index=1),
        aliases=f"lng,long,langengrad,longitud,{POSITION_ALIASES}",
        required=True,
    ),
    ImportField("privilege_ids", "Privileges", parse_privileges, format_privileges),
]

BRANCH_KIND = ImportKind(
    noun="branch",
    model=Branch,
    input_model=BranchInput,
    fields=FIELDS,
    get_match_key=get_match_key,
    match_key_description="name, address and position",
    resolve_values=resolve_values,
    get_cell_values=get_cell_values,
)
