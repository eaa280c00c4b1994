"""Reads the test logins and the demo hospital's catalog from their files."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from traymark.accounts.permissions import Role
from traymark.catalog.schemas import MaterialInput
from traymark.core.schemas import Schema

DEMO_DIRECTORY = Path(__file__).parent


class Login(Schema):
    email: str
    display_name: str
    role: Role
    center: str


class Logins(BaseModel):
    password: str
    users: list[Login]


class DemoDepartment(BaseModel):
    code: str
    name: str
    nurse: str
    theatre: str
    is_external_client: bool = False


class DemoSet(BaseModel):
    code: str
    name: str
    material: str
    rate_cents: int
    is_implant: bool = False
    owners: dict[str, int]
    items: list[tuple[int, str, str]]


class Catalog(BaseModel):
    materials: list[MaterialInput]
    departments: list[DemoDepartment]
    sets: list[DemoSet]


def read_logins() -> Logins:
    return Logins.model_validate_json((DEMO_DIRECTORY.parent / "logins.json").read_bytes())


def read_catalog() -> Catalog:
    text = (DEMO_DIRECTORY / "catalog.toml").read_text(encoding="utf-8")
    return Catalog.model_validate(tomllib.loads(text))
