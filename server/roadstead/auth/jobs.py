from datetime import timedelta

from sqlalchemy import delete

from roadstead.core.context import Runtime
from roadstead.core.jobs import Job
from roadstead.models.auth import RateLimitCounter, SignInCode, UserSession


async def delete_expired_rows(runtime: Runtime) -> None:
    async with runtime.begin() as context:
        for model in (SignInCode, UserSession, RateLimitCounter):
            await context.session.execute(delete(model).where(model.expires_at <= context.now))


JOBS = [Job("delete_expired_auth_rows", delete_expired_rows, period=timedelta(hours=1))]
