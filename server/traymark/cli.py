import sys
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
def add_center(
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


def main() -> None:
    try:
        app()
    except ValidationError as error:
        sys.exit(f"Invalid {error.title}: {describe_validation_errors(error.errors())}")
    except ApiError as error:
        sys.exit(error.detail)
    except OperationalError as error:
        sys.exit(f"PostgreSQL does not answer at DATABASE_URL: {error.orig}")
