import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Lifespan

from traymark.accounts.router import router as accounts_router
from traymark.alarms.router import router as alarms_router
from traymark.catalog.router import router as catalog_router
from traymark.center_settings import router as center_settings_router
from traymark.core.error_handlers import ErrorBody, add_error_handlers
from traymark.core.settings import get_settings
from traymark.costs.router import router as costs_router
from traymark.environment.router import router as environment_router
from traymark.equipment.router import router as equipment_router
from traymark.imports.router import router as imports_router
from traymark.incidents.router import router as incidents_router
from traymark.jobs import run_scheduler
from traymark.loads.router import router as loads_router
from traymark.media.router import router as media_router
from traymark.operations.middleware import (
    MAX_BODY_BYTES,
    REQUEST_ID_HEADER,
    BodyLimitErrorMiddleware,
    RequestLogMiddleware,
)
from traymark.operations.router import router as operations_router
from traymark.packs.router import router as packs_router
from traymark.quality.router import router as quality_router
from traymark.sync.listener import run_listener
from traymark.sync.router import router as sync_router
from traymark.sync.sockets import SocketHub
from traymark.trace.router import router as trace_router

ROUTERS = (
    accounts_router,
    center_settings_router,
    catalog_router,
    imports_router,
    sync_router,
    packs_router,
    loads_router,
    trace_router,
    quality_router,
    incidents_router,
    media_router,
    costs_router,
    equipment_router,
    environment_router,
    alarms_router,
    operations_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        lifespan=lifespan,
        title="Traymark",
        version=version("traymark"),
        # The interactive pages load their scripts from a public host.
        docs=None,
        max_body_size=MAX_BODY_BYTES,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app() -> ASGIApp:
    """Build the application that one worker serves: the API, the sockets and the scheduler."""
    hub = SocketHub()

    @asynccontextmanager
    async def run_background_services(_: FastAPI) -> AsyncIterator[None]:
        # Modules and schemas live as long as the process. Scanning them would pause requests.
        gc.freeze()
        async with run_listener(hub):
            with run_scheduler():
                yield

    api = RequestLogMiddleware(BodyLimitErrorMiddleware(create_api(run_background_services)))
    return CORSMiddleware(
        socketio.ASGIApp(hub.server, api),
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[REQUEST_ID_HEADER],
    )
