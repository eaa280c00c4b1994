"""A simulated tablet that takes its own packs from collection to use."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import count
from typing import Any
from uuid import uuid4

from faults.connection import Connection
from traymark.packs.barcodes import build_barcode

PASSWORD = "fault script password"
WASH_PROGRAM = "Manual wash"
STERILIZER_PROGRAM = "121 °C gravity, instruments"
STEAM_VALUES = {"tempC": 122, "holdMin": 20, "pressureKPa": 110}
LAST_MAINTENANCE = {"maintIntervalDays": 90, "lastMaintAt": str(datetime.now(UTC).date())}
# Each of these is stored once for every pack of `Device.run_cycle`.
CYCLE_EVENT_TYPES = (
    "collected",
    "counted",
    "wash_start",
    "washed",
    "packed",
    "steril_start",
    "sterile",
    "dispatched",
    "used",
)


def create_id() -> str:
    return str(uuid4())


@dataclass(frozen=True)
class Catalog:
    dept_id: str
    material_id: str
    revision_id: str
    program_ids: dict[str, str]


def create_catalog(connection: Connection) -> Catalog:
    department = connection.post_json("/departments", name="Ward", code="W")
    material = connection.post_json("/materials", name="Cotton", shelfLifeDays=14)
    template = connection.post_json(
        "/templates",
        name="Suture set",
        code="S",
        packingMaterialId=material["id"],
        rateCents=5000,
        items=[{"name": "Needle holder", "qty": 1}],
    )
    programs = connection.get_json("/sync")["changes"]["programs"]
    program_ids = {program["name"]: program["id"] for program in programs}
    return Catalog(department["id"], material["id"], template["revisionId"], program_ids)


class Device:
    def __init__(self, connection: Connection, email: str, catalog: Catalog | None) -> None:
        """Sign in, and create the center's catalog unless an earlier device has."""
        session = connection.post_json("/auth/login", email=email, password=PASSWORD)
        connection.token = session["token"]
        self.connection = connection
        self.user_id = session["userId"]
        self.center_id = session["center"]["id"]
        self.catalog = catalog or create_catalog(connection)
        self.sterilizer_id = connection.post_json(
            "/equipment", name=create_id(), kind="sterilizer", **LAST_MAINTENANCE
        )["id"]
        self.cycle_numbers = count(1)
        self.sequence_numbers = count(1)
        self.device_numbers: list[int] = []
        self.barcodes: list[str] = []
        self.statuses_by_barcode: dict[str, str] = {}
        self.cursor = ""
        self.epoch = None
        self.sync_packs()

    def sync_packs(self) -> None:
        """Update the working set. A new epoch means a restore, and calls for a new number."""
        has_more = True
        while has_more:
            page = self.connection.get_json("/sync", since=self.cursor)
            if page["isReset"]:
                self.statuses_by_barcode.clear()
            for pack in page["changes"].get("packs", []):
                self.statuses_by_barcode[pack["barcode"]] = pack["status"]
            self.cursor, has_more = page["cursor"], page["hasMore"]
        if page["epoch"] != self.epoch:
            self.epoch = page["epoch"]
            self.device_numbers.append(self.connection.post_json("/device-numbers")["deviceNumber"])

    def run_cycle(self, pack_count: int, signature_id: str | None = None) -> None:
        catalog = self.catalog
        pack_ids = {
            build_barcode(self.device_numbers[-1], next(self.sequence_numbers)): create_id()
            for _ in range(pack_count)
        }
        self.barcodes += pack_ids
        handover = {
            "deptId": catalog.dept_id,
            "counterpartName": "Sun Yi",
            "signatureMediaId": signature_id or create_id(),
        }
        collections = [
            self.build_event("collected", barcode, **handover)
            | {"newPack": {"id": pack_id, "templateRevisionId": catalog.revision_id}}
            for barcode, pack_id in pack_ids.items()
        ]
        self.send_events(collections + [self.build_event("counted", code) for code in pack_ids])
        self.wash_packs(list(pack_ids.values()))
        packing = {
            "materialId": catalog.material_id,
            "packerId": self.user_id,
            "checkerId": self.user_id,
        }
        self.send_events([self.build_event("packed", code, **packing) for code in pack_ids])
        self.sterilize_packs(list(pack_ids.values()))
        use = {"patientRef": "P-1", "procedureDate": str(datetime.now(UTC).date()), "theatre": "1"}
        self.send_events(
            [self.build_event("dispatched", code, **handover) for code in pack_ids]
            + [self.build_event("used", code, **use) for code in pack_ids]
        )

    def build_event(self, event_type: str, barcode: str, **values: object) -> dict[str, Any]:
        at = datetime.now(UTC).isoformat()
        envelope = {"clientId": create_id(), "userId": self.user_id, "at": at, "barcode": barcode}
        return {"type": event_type, **envelope, **values}

    def send_events(self, events: Sequence[dict[str, Any]]) -> None:
        """Send the batch twice, as a device does that has missed the first response."""
        self.connection.post_json("/events", events=events)
        self.connection.post_json("/events", events=events)
        self.sync_packs()

    def wash_packs(self, pack_ids: list[str]) -> None:
        self.run_load(
            {"programId": self.catalog.program_ids[WASH_PROGRAM], "packIds": pack_ids},
            {"reachedParams": {"disinfectant": "Chlorine", "contactMin": 30}},
        )

    def sterilize_packs(self, pack_ids: list[str]) -> None:
        self.run_load(
            {
                "programId": self.catalog.program_ids[STERILIZER_PROGRAM],
                "equipmentId": self.sterilizer_id,
                "cycleNo": next(self.cycle_numbers),
                "packIds": pack_ids,
                "params": STEAM_VALUES,
            },
            {"reachedParams": STEAM_VALUES, "ciPass": True, "earlyReleaseReason": "Simulation"},
        )

    def run_load(self, start: dict[str, object], release: dict[str, object]) -> None:
        load_id = create_id()
        self.connection.post_json("/loads", clientId=load_id, **start)
        self.connection.post_json(
            f"/loads/{load_id}/release", clientId=create_id(), decision="pass", **release
        )
