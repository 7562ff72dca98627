"""Payment operations that the gateway has not completed."""

from uuid import UUID

from fastapi import APIRouter, Request, Response

from roadstead.admin.audit import record_action
from roadstead.admin.payment_operations import find_payment_operation
from roadstead.admin.rendering import redirect_to, render_page
from roadstead.admin.security import CurrentAdmin, require_not_own_case
from roadstead.core.context import RequestContext
from roadstead.models.audit import AuditAction
from roadstead.outbox.service import retry_task

router = APIRouter()


@router.get("/payments/{task_id}")
async def show_payment_operation(
    request: Request, context: RequestContext, admin: CurrentAdmin, task_id: UUID
) -> Response:
    operation = await find_payment_operation(context, task_id)
    is_own_case = operation is not None and admin.id in operation.party_ids
    return render_page(request, "payment.html", operation=operation, is_own_case=is_own_case)


@router.post("/payments/{task_id}/retry")
async def retry_payment_operation(
    context: RequestContext, admin: CurrentAdmin, task_id: UUID
) -> Response:
    if operation := await find_payment_operation(context, task_id):
        require_not_own_case(admin, *operation.party_ids)
        # Its own transaction runs the task before the redirect, so the next page shows the result.
        async with context.runtime.begin() as retry_context:
            await retry_task(retry_context, task_id)
            record_action(
                retry_context,
                admin,
                AuditAction.PAYMENT_RETRIED,
                operation.subject_type,
                operation.subject_id,
                operation.label,
            )
    return redirect_to(f"/payments/{task_id}", AuditAction.PAYMENT_RETRIED)
