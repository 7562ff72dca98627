from uuid import UUID

from sqlalchemy import select

from roadstead.core.context import Context
from roadstead.core.pagination import PageParameters, fetch_page_by_time
from roadstead.models.audit import AuditAction, AuditEntry, AuditSubject
from roadstead.models.user import User

AuditRows = list[tuple[AuditEntry, str | None]]


def record_action(
    context: Context,
    admin: User,
    action: AuditAction,
    subject_type: AuditSubject | None = None,
    subject_id: UUID | None = None,
    detail: str = "",
) -> None:
    """Append to the audit log, in the transaction of the action itself."""
    context.session.add(
        AuditEntry(
            admin_id=admin.id,
            action=action,
            subject_type=subject_type,
            subject_id=subject_id,
            detail=detail,
            created_at=context.now,
        )
    )


async def fetch_audit_page(
    context: Context, page: PageParameters, subject_id: UUID | None = None
) -> tuple[AuditRows, str | None]:
    """Return entries with their administrator's address, newest first, and the next cursor."""
    statement = select(AuditEntry, User.email).join(User, User.id == AuditEntry.admin_id)
    if subject_id:
        statement = statement.where(AuditEntry.subject_id == subject_id)
    return await fetch_page_by_time(
        context.session, statement, AuditEntry.created_at, AuditEntry.id, page
    )


async def list_recent_actions(context: Context, subject_id: UUID | None = None) -> AuditRows:
    rows, _ = await fetch_audit_page(context, PageParameters(limit=5), subject_id)
    return rows
