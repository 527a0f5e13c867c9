"""The FastAPI application. Serve it with `uvicorn --factory dutyline.main:create_app`."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

import dutyline.models  # noqa: F401  Registers every table, so that foreign keys resolve.
from dutyline.accounts.router import router as accounts_router
from dutyline.body_limit import BodyLimitMiddleware
from dutyline.cache_control import NoStoreMiddleware
from dutyline.chat.router import router as chat_router
from dutyline.checks.router import router as checks_router
from dutyline.config import get_settings
from dutyline.depots.admin_router import router as depot_admin_router
from dutyline.depots.router import router as depots_router
from dutyline.errors import ApiError, ErrorResponse, convert_validation_errors
from dutyline.health import router as health_router
from dutyline.holidays.router import router as holidays_router
from dutyline.incidents.router import router as incidents_router
from dutyline.notifications.router import router as notifications_router
from dutyline.photos.router import router as photos_router
from dutyline.rosters.router import router as rosters_router
from dutyline.swaps.router import router as swaps_router
from dutyline.sync.router import router as sync_router

logger = logging.getLogger(__name__)

# Routers are matched in order, and a pull is the most frequent request.
ROUTERS = [
    sync_router,
    health_router,
    accounts_router,
    depots_router,
    depot_admin_router,
    rosters_router,
    holidays_router,
    photos_router,
    checks_router,
    incidents_router,
    swaps_router,
    chat_router,
    notifications_router,
]


def create_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.to_response().model_dump(), error.status_code)


def add_exception_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(convert_validation_errors(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        response = create_error_response(ApiError(error.status_code, "http_error", error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return create_error_response(
            ApiError(503, "unavailable", "Dutyline is busy right now. Try again in a moment.")
        )


@asynccontextmanager
async def freeze_startup_objects(app: FastAPI) -> AsyncIterator[None]:
    """Exempt the imported modules from garbage collection, whose full passes pause all requests."""
    gc.collect()
    gc.freeze()
    yield


def build_api() -> FastAPI:
    """Assemble the routes. This reads no settings, so the OpenAPI file can be written anywhere."""
    app = FastAPI(
        title="Dutyline",
        version=version("dutyline"),
        lifespan=freeze_startup_objects,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    add_exception_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    app = build_api()
    if cors_origins := get_settings().cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=cors_origins, allow_methods=["*"], allow_headers=["*"]
        )
    return app
