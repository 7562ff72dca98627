from roadstead.bookings.answers import ResumeAcceptance, resume_acceptance
from roadstead.bookings.deposit_award import CaptureDeposit, capture_deposit
from roadstead.outbox.service import OutboxHandler

OUTBOX_HANDLERS = [
    OutboxHandler(CaptureDeposit, capture_deposit),
    OutboxHandler(ResumeAcceptance, resume_acceptance),
]
