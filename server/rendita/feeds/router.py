import secrets
from pathlib import Path
from typing import Annotated

import aiofiles
from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from rendita.errors import InvalidRequestError, PayloadTooLargeError, UnauthenticatedError
from rendita.feeds.schemas import FeedReport
from rendita.ingestion.inventory import SourceError
from rendita.ingestion.pipeline import ingest_source
from rendita.ingestion.sources.poliris import FeedTooLargeError, PolirisSource

FILE_FIELD = "file"
CHUNK_BYTES = 1024 * 1024
# Declared by hand: with a File parameter, FastAPI would read the body before it checks the token.
REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": [FILE_FIELD],
                "properties": {FILE_FIELD: {"type": "string", "format": "binary"}},
            }
        }
    },
}

router = APIRouter(prefix="/feeds", tags=["feeds"])
bearer_scheme = HTTPBearer(scheme_name="FeedToken", auto_error=False)


async def authenticate_platform(
    request: Request,
    platform: str,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> None:
    """An unknown platform gets the same answer as a wrong token, so names cannot be probed."""
    token = request.app.state.feed_tokens.get(platform)
    if not (
        token
        and credentials
        and secrets.compare_digest(
            token.get_secret_value().encode(), credentials.credentials.encode()
        )
    ):
        raise UnauthenticatedError("The Authorization header must hold this platform's token.")


@router.post(
    "/{platform}",
    dependencies=[Depends(authenticate_platform)],
    openapi_extra={"requestBody": REQUEST_BODY},
)
async def upload_feed(request: Request, platform: str) -> FeedReport:
    """Import a platform's complete inventory from a Poliris CSV or ZIP file."""
    async with aiofiles.tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "feed"
        source = PolirisSource(platform, path)
        try:
            await _save_upload(request, path)
            report = await run_in_threadpool(ingest_source, request.app.state.engine, source)
        except ClientDisconnect as error:
            raise InvalidRequestError("The upload was interrupted.") from error
        except FeedTooLargeError as error:
            raise PayloadTooLargeError(f"The feed was not imported: {error}.") from error
        except SourceError as error:
            raise InvalidRequestError(f"The feed was not imported: {error}.") from error
    return FeedReport.model_validate(report)


async def _save_upload(request: Request, path: Path) -> None:
    async with request.form(max_files=1) as form:
        upload = form.get(FILE_FIELD)
        if not isinstance(upload, UploadFile):
            raise InvalidRequestError(f"The multipart field {FILE_FIELD!r} must hold the feed.")
        async with aiofiles.open(path, "wb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
