"""A month is the text `YYYY-MM`, in the center's time zone. Text order equals time order."""

from datetime import date, datetime
from typing import Annotated

from pydantic import StringConstraints

from traymark.core.clock import get_day_start

Month = Annotated[str, StringConstraints(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")]


def add_months(month: str, month_count: int) -> str:
    year, number = map(int, month.split("-"))
    year, index = divmod(year * 12 + number - 1 + month_count, 12)
    return f"{year:04d}-{index + 1:02d}"


def get_month_start(month: str, time_zone: str) -> datetime:
    return get_day_start(date.fromisoformat(f"{month}-01"), time_zone)
