from roadstead.outbox.service import OutboxHandler

OUTBOX_HANDLERS: list[OutboxHandler] = []
