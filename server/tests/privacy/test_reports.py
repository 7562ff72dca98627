from sqlalchemy import select

from roadstead.models.report import Report
from tests.factories.listings import create_listing
from tests.factories.users import create_user


async def post_report(user, **subject):
    body = {name: str(subject_id) for name, subject_id in subject.items()}
    return await user.client.post("/reports", json={"reason": "scam", **body})


async def test_report_of_a_listing_names_its_owner(server):
    owner = await create_user(server)
    listing = await create_listing(server, owner)

    await post_report(await create_user(server), listingId=listing.id)

    report = await server.fetch_one(select(Report))
    assert (report.listing_id, report.reported_user_id) == (listing.id, owner.id)


async def test_report_needs_a_subject(server):
    assert (await post_report(await create_user(server))).status_code == 422


async def test_user_cannot_report_themselves(server):
    user = await create_user(server)

    assert (await post_report(user, userId=user.id)).status_code == 409


async def test_twenty_first_report_in_an_hour_is_refused(server):
    user, other = await create_user(server), await create_user(server)
    for _ in range(20):
        await post_report(user, userId=other.id)

    assert (await post_report(user, userId=other.id)).status_code == 429
