from datetime import UTC, datetime, timedelta
from pathlib import Path


class FakeClock:
    """Stands still until it is advanced."""

    def __init__(self, current_time: datetime) -> None:
        self.current_time = current_time

    def get_current_time(self) -> datetime:
        return self.current_time

    def advance_time(self, **duration: float) -> None:
        self.current_time += timedelta(**duration)


class OffsetClock:
    """The system time plus an offset that the API and the workers share through a file."""

    def __init__(self, data_directory: Path) -> None:
        self.offset_path = data_directory / "clock-offset-seconds"

    def get_current_time(self) -> datetime:
        offset_seconds = float(self.offset_path.read_text()) if self.offset_path.exists() else 0
        return datetime.now(UTC) + timedelta(seconds=offset_seconds)

    def set_offset(self, offset_seconds: float) -> None:
        temporary_path = self.offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(offset_seconds))
        temporary_path.replace(self.offset_path)
