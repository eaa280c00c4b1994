import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from traymark.accounts.models import CenterType, Language
from traymark.center_setup import NewCenter, create_center
from traymark.core.error_handlers import describe_validation_errors
from traymark.core.errors import ApiError
from traymark.core.migrations import is_database_migrated, run_migrations
from traymark.core.settings import get_settings
from traymark.operations.backups import (
    BackupError,
    create_backup,
    find_damaged_media,
    restore_backup,
)
from traymark.operations.device_numbers import DEFAULT_DEVICE_NUMBER_GAP
from traymark.operations.logs import build_log_config

# A proxy must close an idle connection before the server does; 60 s is the usual proxy default.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 30

app = typer.Typer(help="The Traymark server.", add_completion=False, pretty_exceptions_enable=False)


def check_schema() -> None:
    if not is_database_migrated():
        sys.exit("The database schema does not match this release. Run: traymark migrate")


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to this release."""
    run_migrations()


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the API. SIGTERM and Ctrl-C let the running requests finish."""
    check_schema()
    typer.echo(f"Starting Traymark at http://{host}:{port}")
    # The access log would hold query strings, and with them patient references.
    uvicorn.run(
        "traymark.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_config=build_log_config(get_settings().log_level),
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )


@app.command("create-center")
def set_up_center(
    name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    admin_password: Annotated[
        str,
        typer.Option(
            envvar="ADMIN_PASSWORD", prompt=True, confirmation_prompt=True, hide_input=True
        ),
    ],
    admin_name: str = "Administrator",
    center_type: Annotated[CenterType, typer.Option("--type")] = CenterType.HOSPITAL,
    time_zone: str = "Asia/Shanghai",
    currency: str = "CNY",
    language: Language = Language.EN,
) -> None:
    """Create a center and its first administrator."""
    check_schema()
    center, admin = create_center(
        NewCenter(
            name=name,
            type=center_type,
            time_zone=time_zone,
            currency=currency,
            language=language,
            admin_name=admin_name,
            admin_email=admin_email,
            admin_password=admin_password,
        )
    )
    typer.echo(f"Created {center.name}. Sign in as {admin.email}.")


@app.command("backup")
def back_up_server(directory: Path) -> None:
    """Copy the database and the media into the new DIRECTORY. The server may keep running."""
    create_backup(directory)
    typer.echo(f"Wrote the backup to {directory}.")


@app.command("restore")
def restore_server(
    directory: Path,
    device_number_gap: Annotated[
        int,
        typer.Option(min=1, max=50_000, help="More than any center has issued since the backup."),
    ] = DEFAULT_DEVICE_NUMBER_GAP,
) -> None:
    """Restore the backup in DIRECTORY into the empty database at DATABASE_URL."""
    restore_backup(directory, device_number_gap)
    typer.echo("Restored. Enter again what happened after the backup, recalls first.")
    if damaged_paths := find_damaged_media():
        sys.exit("\n".join(["These media files are missing or damaged:", *map(str, damaged_paths)]))


def main() -> None:
    try:
        app()
    except ValidationError as error:
        sys.exit(f"Invalid {error.title}: {describe_validation_errors(error.errors())}")
    except ApiError as error:
        sys.exit(error.detail)
    except (BackupError, OSError) as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"PostgreSQL does not answer at DATABASE_URL: {error.orig}")
