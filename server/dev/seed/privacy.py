from datetime import timedelta

from dev.seed.context import SeedContext
from roadstead.models.report import ReportReason
from roadstead.privacy.deletion import request_deletion
from roadstead.privacy.reports import create_report
from roadstead.privacy.schemas import ReportRequest
from roadstead.users.service import get_user


async def seed_privacy(seed: SeedContext) -> None:
    seed.clock.set_time(seed.started_at - timedelta(days=2))
    async with seed.runtime.begin() as context:
        report = ReportRequest(
            listing_id=seed.listing_ids["red-coupe"],
            reason=ReportReason.MISLEADING,
            details="The photos show newer wheels than the car had when I saw it.",
        )
        await create_report(context, seed.user_ids["ravi"], report)
        await request_deletion(context, await get_user(context, seed.user_ids["tomas"]))
