"""A block works both ways: neither user can message the other or book from them."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from roadstead.core.context import Context
from roadstead.core.errors import ConflictError, ForbiddenError
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.models.user import Role, User, UserBlock
from roadstead.users.schemas import BlockedUserPage, build_public_user
from roadstead.users.service import get_user

UserId = SQLColumnExpression[UUID] | UUID


def build_block_predicate(first_id: UserId, second_id: UserId) -> ColumnElement[bool]:
    """Build the SQL condition that either user has blocked the other."""
    return exists().where(
        ((UserBlock.blocker_id == first_id) & (UserBlock.blocked_id == second_id))
        | ((UserBlock.blocker_id == second_id) & (UserBlock.blocked_id == first_id))
    )


SELECT_IS_BLOCKED = select(build_block_predicate(bindparam("first_id"), bindparam("second_id")))


def build_blocked_error() -> ForbiddenError:
    return ForbiddenError("user_blocked", "You can’t message or book with this member.")


async def has_block(context: Context, first_id: UUID, second_id: UUID) -> bool:
    parameters = {"first_id": first_id, "second_id": second_id}
    return bool(await context.session.scalar(SELECT_IS_BLOCKED, parameters))


async def require_not_blocked(context: Context, first_id: UUID, second_id: UUID) -> None:
    if await has_block(context, first_id, second_id):
        raise build_blocked_error()


async def create_block(context: Context, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocker_id == blocked_id:
        raise ConflictError("own_account", "You can’t block yourself.")
    await get_user(context, blocked_id)
    await context.session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=context.now)
        .on_conflict_do_nothing()
    )


async def delete_block(context: Context, blocker_id: UUID, blocked_id: UUID) -> None:
    await context.session.execute(
        delete(UserBlock).where(
            UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id
        )
    )


async def load_blocked_users(
    context: Context, blocker_id: UUID, page: PageParameters
) -> BlockedUserPage:
    statement = (
        select(User)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id)
    )
    rows, next_cursor = await fetch_page_by_time(
        context.session, statement, UserBlock.created_at, UserBlock.blocked_id, page
    )
    items = [build_public_user(user, Role.RENTER) for (user,) in rows]
    return BlockedUserPage(items=items, next_cursor=next_cursor)
