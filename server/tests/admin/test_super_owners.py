from tests.factories.admins import list_audit_entries
from tests.factories.super_owners import create_qualifying_owner, get_progress


async def test_page_shows_the_four_figures(server, admin):
    await create_qualifying_owner(server, full_name="Marta Reyes")

    page = await admin.read_page("/super-owners")

    assert "Marta Reyes 10 met 4.8 met 0% met 100% met None Granted at the next run" in page


async def test_rating_below_the_threshold_is_not_rounded_up_to_it(server, admin):
    await create_qualifying_owner(server, owner_rating_sum=4799, owner_rating_count=1000)

    assert "4.79 not met" in await admin.read_page("/super-owners")


async def test_filter_leaves_out_owners_without_the_badge(server, admin):
    await create_qualifying_owner(server, full_name="Marta Reyes", super_owner=True)
    await create_qualifying_owner(server, full_name="Daniel Kim")

    page = await admin.read_page("/super-owners", status="granted")

    assert ("Marta Reyes" in page, "Daniel Kim" in page) == (True, False)


async def test_button_runs_the_job_again_on_the_same_day(server, admin):
    await server.run_jobs()
    owner, _ = await create_qualifying_owner(server)

    await admin.submit("/super-owners/recalculate")

    assert (await get_progress(owner))["superOwner"] is True
    assert await list_audit_entries(server) == [("super_owner_job_run", None, "")]
