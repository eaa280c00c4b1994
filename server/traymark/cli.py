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
from traymark.core.migrations import run_migrations
from traymark.core.settings import get_settings

app = typer.Typer(help="The Traymark server.", add_completion=False, pretty_exceptions_enable=False)


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to this release."""
    run_migrations()


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: Annotated[int, typer.Option(min=1)] = 1
) -> None:
    """Serve the API."""
    get_settings()
    # The access log would hold query strings, and with them patient references.
    uvicorn.run(
        "traymark.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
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
