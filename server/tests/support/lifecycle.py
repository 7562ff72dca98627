from roadstead.bookings.access import lock_booking
from roadstead.bookings.lifecycle import activate_booking, complete_booking
from tests.factories.bookings import create_confirmed_booking, move_clock_to


async def change_booking(server, booking, change, *arguments):
    """Call a function of `bookings.lifecycle` as handovers and disputes do, in a transaction."""
    async with server.runtime.begin() as context:
        await change(context, await lock_booking(context, booking.id), *arguments)


async def start_trip(server, **options):
    booking = await create_confirmed_booking(server, **options)
    await move_clock_to(server, booking.starts_at)
    await change_booking(server, booking, activate_booking)
    return booking


async def finish_trip(server, **options):
    booking = await start_trip(server, **options)
    await move_clock_to(server, booking.due_back_at)
    await change_booking(server, booking, complete_booking)
    return booking
