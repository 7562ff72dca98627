from datetime import datetime, timedelta
from pathlib import Path

from roadstead.core.clock import Clock


class MovableClock:
    """Follows `source` at an offset, which `offset_path` keeps across restarts."""

    def __init__(self, source: Clock, offset_path: Path | None = None) -> None:
        self.source = source
        self.offset_path = offset_path
        self.offset = timedelta()
        if offset_path and offset_path.exists():
            self.offset = timedelta(seconds=float(offset_path.read_text()))

    def get_current_time(self) -> datetime:
        return self.source.get_current_time() + self.offset

    def advance(self, duration: timedelta) -> None:
        self.offset += duration
        if self.offset_path:
            self.offset_path.write_text(str(self.offset.total_seconds()))

    def set_time(self, instant: datetime) -> None:
        self.advance(instant - self.get_current_time())

    def reset(self) -> None:
        self.advance(-self.offset)
