"""Compares what the devices sent with what the database and the devices hold at the end."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field

import psycopg

from faults.devices import CYCLE_EVENT_TYPES, Device

# A dispatch and a use are also counted in the tables that revenue and the patient trace read.
STORED_FACTS_QUERY = """
    SELECT packs.center_id::text, barcode, fact
    FROM packs JOIN (
        SELECT pack_id, type AS fact FROM process_events
        UNION ALL SELECT pack_id, 'revenue' FROM dispatches
        UNION ALL SELECT pack_id, 'patient' FROM patient_uses
    ) AS facts ON facts.pack_id = packs.id
"""
EXPECTED_FACTS = (*CYCLE_EVENT_TYPES, "revenue", "patient")
DEADLOCK_QUERY = "SELECT deadlocks FROM pg_stat_database WHERE datname = current_database()"


@dataclass
class Result:
    event_count: int
    lost_count: int
    doubled_count: int
    retry_count: int
    # Further counts, by description. Each must be zero too.
    defects: dict[str, int] = field(default_factory=dict)

    @property
    def is_pass(self) -> bool:
        return not any([self.lost_count, self.doubled_count, *self.defects.values()])

    def format_summary(self) -> str:
        counts = {**self.defects, "lost": self.lost_count, "doubled": self.doubled_count}
        details = ", ".join(f"{name} {value}" for name, value in counts.items())
        return f"{self.event_count} events, {self.retry_count} retries; {details}"


def build_result(database_url: str, devices: Sequence[Device]) -> Result:
    with psycopg.connect(database_url) as connection:
        stored = Counter(connection.execute(STORED_FACTS_QUERY))
        [(deadlock_count,)] = connection.execute(DEADLOCK_QUERY)
    expected = Counter(
        (device.center_id, barcode, fact)
        for device in devices
        for barcode in device.barcodes
        for fact in EXPECTED_FACTS
    )
    connections = [device.connection for device in devices]
    return Result(
        event_count=sum(len(device.barcodes) for device in devices) * len(CYCLE_EVENT_TYPES),
        lost_count=(expected - stored).total(),
        doubled_count=(stored - expected).total(),
        retry_count=sum(len(item.failed_statuses) + item.unanswered_count for item in connections),
        defects={
            "deadlocks": deadlock_count,
            "500 responses": sum(item.failed_statuses.count(500) for item in connections),
            "stale devices": count_stale_devices(devices),
        },
    )


def count_stale_devices(devices: Sequence[Device]) -> int:
    """After one more sync, each device must hold exactly its center's packs, all of them used."""
    statuses_by_center_id: dict[str, dict[str, str]] = defaultdict(dict)
    for device in devices:
        device.sync_packs()
        statuses_by_center_id[device.center_id] |= dict.fromkeys(device.barcodes, "used")
    return sum(
        device.statuses_by_barcode != statuses_by_center_id[device.center_id] for device in devices
    )
