from roadstead.disputes.decision import decide_dispute
from roadstead.disputes.schemas import DisputeDecisionInput
from roadstead.models.user import User
from tests.factories.bookings import create_confirmed_booking, move_clock_to
from tests.factories.images import create_image, create_images
from tests.factories.users import create_user


async def post_photos(server, booking, user, path, photo_count=4, **fields):
    image_ids = await create_images(server, user, "inspection", photo_count)
    return await user.client.post(f"{booking.url}/{path}", json={"imageIds": image_ids, **fields})


async def check_in(server, booking, user=None, **fields):
    return await post_photos(server, booking, user or booking.renter, "check-in", **fields)


async def check_out(server, booking, user=None, **fields):
    return await post_photos(server, booking, user or booking.renter, "check-out", **fields)


async def get_handovers(booking, user=None):
    response = await (user or booking.renter).client.get(f"{booking.url}/handovers")
    return response.raise_for_status().json()


async def build_damage(server, user, **fields):
    image_id = await create_image(server, user, "inspection")
    return {"imageId": image_id, "angle": "rear", "note": "Scratch on the bumper", **fields}


async def create_starting_booking(server, **options):
    """Create a confirmed booking, and move the clock to its start."""
    booking = await create_confirmed_booking(server, **options)
    await move_clock_to(server, booking.starts_at)
    return booking


async def create_active_booking(server, **options):
    booking = await create_starting_booking(server, **options)
    (await check_in(server, booking)).raise_for_status()
    return booking


async def create_completed_booking(server, **options):
    """Create a booking that is checked out on time, and leave the clock at that instant."""
    booking = await create_active_booking(server, **options)
    await move_clock_to(server, booking.due_back_at)
    (await check_out(server, booking)).raise_for_status()
    return booking


async def report_problem(booking, user=None, **fields):
    body = {"reason": "damage", "text": "The rear bumper is dented.", **fields}
    return await (user or booking.owner).client.post(f"{booking.url}/dispute", json=body)


async def answer_dispute(booking, user=None, **fields):
    body = {"text": "The dent was there before.", **fields}
    return await (user or booking.renter).client.post(f"{booking.url}/dispute/answer", json=body)


async def create_disputed_booking(server, **options):
    """Create a completed booking whose owner reports damage. The renter has not answered."""
    booking = await create_completed_booking(server, **options)
    (await report_problem(booking)).raise_for_status()
    return booking


async def decide_case(server, booking, refund_subtotal=0, deposit_award=0, admin=None):
    admin = admin or await create_user(server, is_admin=True, licences=())
    decision = DisputeDecisionInput(
        refund_subtotal=refund_subtotal, deposit_award=deposit_award, note="We compared the photos."
    )
    async with server.runtime.begin() as context:
        admin_row = await context.session.get_one(User, admin.id)
        await decide_dispute(context, booking.id, admin_row, decision)


async def post_review(booking, user, stars=5, text="All went well."):
    return await user.client.post(f"{booking.url}/reviews", json={"stars": stars, "text": text})


async def get_notification_body(user, title):
    items = (await user.client.get("/notifications")).json()["items"]
    (body,) = (item["body"] for item in items if item["title"] == title)
    return body
