"""The home page, the navigation and each queue's list are built from QUEUES."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, case, cast, func, null, select

from roadstead.admin.labels import get_label
from roadstead.admin.payment_operations import IS_FAILED_PAYMENT_TASK, OPERATION_LABELS
from roadstead.admin.queues import Queue
from roadstead.models.booking import Booking
from roadstead.models.dispute import Dispute, DisputeReason
from roadstead.models.listing import Listing, ListingState
from roadstead.models.outbox import OutboxTask
from roadstead.models.report import Report, ReportReason
from roadstead.models.user import CLOSED_ACCOUNT_NAME, Licence, LicenceKind, LicenceStatus, User
from roadstead.privacy.status import BLOCKER_CONDITIONS, CLOSURE_DEADLINE, IS_DELETION_PENDING

USER_NAME = case(
    (User.closed_at.is_not(None), CLOSED_ACCOUNT_NAME),
    else_=func.coalesce(User.full_name, User.email, User.sign_in_phone),
)


def build_label(column: SQLColumnExpression[str], values: list[str]) -> ColumnElement[str]:
    return case({value: get_label(value) for value in values}, value=cast(column, Text))


def build_deletion_detail() -> ColumnElement[str]:
    """Build the deadline, followed by whatever delays the closure."""
    deadline = func.to_char(User.deletion_requested_at + CLOSURE_DEADLINE, "Mon FMDD, YYYY")
    status = case((User.closed_at.is_not(None), "Closed"), else_=func.concat("Due ", deadline))
    blockers = [
        case((condition, get_label(blocker))) for blocker, condition in BLOCKER_CONDITIONS.items()
    ]
    return func.concat_ws(" · ", status, *blockers)


QUEUES = [
    Queue(
        name="listings",
        title="Listing review",
        icon="key",
        empty_text="No listings are waiting for review.",
        item_directory="listings",
        item_statement=select(
            Listing.id,
            Listing.title,
            func.concat_ws(" · ", Listing.place_label, User.full_name),
            Listing.photo_ids[1],
        ).join(User, User.id == Listing.owner_id),
        is_waiting=Listing.state == ListingState.PENDING_REVIEW,
        time_column=Listing.submitted_at,
        id_column=Listing.id,
    ),
    Queue(
        name="licences",
        title="Licence review",
        icon="licence",
        empty_text="No licences are waiting for review.",
        item_directory="licences",
        item_statement=select(
            Licence.id,
            USER_NAME,
            build_label(Licence.kind, list(LicenceKind)),
            null(),
        ).join(User, User.id == Licence.user_id),
        is_waiting=Licence.status == LicenceStatus.PENDING,
        time_column=Licence.submitted_at,
        id_column=Licence.id,
    ),
    Queue(
        name="disputes",
        title="Disputes",
        icon="scales",
        empty_text="No disputes are open.",
        item_directory="disputes",
        item_statement=select(
            Booking.id,
            Booking.listing_title,
            func.concat_ws(
                " · ",
                build_label(Dispute.reason, list(DisputeReason)),
                case((Dispute.answered_at.is_not(None), "Both sides heard")),
            ),
            Booking.cover_image_id,
        ).join(Dispute, Dispute.booking_id == Booking.id),
        is_waiting=Dispute.decided_at.is_(None),
        time_column=Dispute.created_at,
        id_column=Dispute.id,
    ),
    Queue(
        name="payments",
        title="Failed payments",
        icon="card-alert",
        empty_text="No payment operations have failed.",
        item_directory="payments",
        item_statement=select(
            OutboxTask.id,
            case(OPERATION_LABELS, value=OutboxTask.name),
            func.concat("Failed attempts: ", OutboxTask.attempt_count),
            null(),
        ),
        is_waiting=IS_FAILED_PAYMENT_TASK,
        time_column=OutboxTask.created_at,
        id_column=OutboxTask.id,
    ),
    Queue(
        name="reports",
        title="Reports",
        icon="flag",
        empty_text="No reports are open.",
        item_directory="reports",
        item_statement=select(
            Report.id,
            func.coalesce(Listing.title, USER_NAME),
            build_label(Report.reason, list(ReportReason)),
            Listing.photo_ids[1],
        )
        .select_from(Report)
        .join(User, User.id == Report.reported_user_id)
        .outerjoin(Listing, Listing.id == Report.listing_id),
        is_waiting=Report.resolved_at.is_(None),
        time_column=Report.created_at,
        id_column=Report.id,
    ),
    Queue(
        name="deletions",
        title="Deletion requests",
        icon="trash",
        empty_text="No deletion requests are open.",
        item_directory="deletions",
        item_statement=select(User.id, USER_NAME, build_deletion_detail(), null()),
        is_waiting=IS_DELETION_PENDING,
        time_column=User.deletion_requested_at,
        id_column=User.id,
    ),
]
