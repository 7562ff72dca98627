from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from dev.clock import MovableClock
from roadstead.core.context import Runtime


@dataclass
class SeedContext:
    """Each step may move `clock` into the past; it is back at the present when the next starts."""

    runtime: Runtime
    clock: MovableClock
    started_at: datetime
    # By first name in lower case, such as "daniel".
    user_ids: dict[str, UUID] = field(default_factory=dict)
    # By the name of the listing's photo directory, such as "blue-convertible".
    listing_ids: dict[str, UUID] = field(default_factory=dict)
