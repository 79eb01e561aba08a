"""The keyset position after a page. An offset would skip cards as decisions remove rows."""

import base64
import math
import struct
from typing import NamedTuple
from uuid import UUID

from rendita.errors import InvalidRequestError

# Binary, so that the unrounded score comes back bit for bit.
LAYOUT = struct.Struct("!d16s")


class StackPosition(NamedTuple):
    rank: float
    property_id: UUID


START_POSITION = StackPosition(math.inf, UUID(int=0))


def encode_cursor(position: StackPosition) -> str:
    packed = LAYOUT.pack(position.rank, position.property_id.bytes)
    return base64.urlsafe_b64encode(packed).decode()


def decode_cursor(cursor: str) -> StackPosition:
    try:
        rank, id_bytes = LAYOUT.unpack(base64.b64decode(cursor, altchars="-_", validate=True))
    except (ValueError, struct.error):
        rank = math.nan
    if not -1 <= rank <= 100:
        raise InvalidRequestError("query.cursor: must be the nextCursor of an earlier page")
    return StackPosition(rank, UUID(bytes=id_bytes))
