from roadstead.images.service import DeleteImageFiles, remove_files
from roadstead.outbox.service import OutboxHandler

OUTBOX_HANDLERS = [OutboxHandler(DeleteImageFiles, remove_files)]
