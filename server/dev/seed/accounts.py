from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from anyascii import anyascii
from PIL import Image, ImageDraw

from dev.seed.context import SeedContext
from dev.seed.images import add_image
from roadstead.auth.addresses import SignInAddress
from roadstead.core.context import Context
from roadstead.images.encoding import FULL_QUALITY, encode_jpeg
from roadstead.models.image import ImagePurpose
from roadstead.models.user import Role
from roadstead.users.licences import decide_licence, get_licences
from roadstead.users.schemas import ProfileUpdate
from roadstead.users.service import find_or_create_user, update_profile

ACCOUNT_AGE = timedelta(days=400)


@dataclass(frozen=True)
class Account:
    email: str
    full_name: str
    phone: str
    birth_date: date
    is_owner: bool = False
    has_boating_licence: bool = True
    is_verified: bool = True


ACCOUNTS = [
    Account("renter@example.com", "Sofia Lopez", "+13055550111", date(1992, 4, 18)),
    Account(
        "renter2@example.com",
        "Jonas Thiel",
        "+13055550112",
        date(1988, 11, 2),
        has_boating_licence=False,
    ),
    Account("owner@example.com", "Daniel Kim", "+13055550113", date(1984, 6, 9), is_owner=True),
    Account("marta@example.com", "Marta Reyes", "+13055550114", date(1979, 2, 21), is_owner=True),
    Account(
        "andre@example.com", "Andre Baptiste", "+13055550115", date(1986, 9, 30), is_owner=True
    ),
    Account("ivan@example.com", "Ivan Marić", "+385915550116", date(1975, 7, 14), is_owner=True),
    Account("petra@example.com", "Petra Novak", "+385915550117", date(1990, 1, 5), is_owner=True),
    Account("amara@example.com", "Amara Okafor", "+13055550118", date(1994, 3, 12)),
    Account("lucas@example.com", "Lucas Moreau", "+33639981219", date(1987, 12, 1)),
    Account("hannah@example.com", "Hannah Berg", "+447700900120", date(1996, 8, 23)),
    Account("ravi@example.com", "Ravi Patel", "+13055550121", date(1983, 5, 27)),
    Account("tomas@example.com", "Tomas Lind", "+13055550123", date(1981, 1, 30)),
    Account(
        "elena@example.com", "Elena Rossi", "+13055550122", date(1998, 10, 8), is_verified=False
    ),
]


def draw_licence(account: Account, title: str) -> bytes:
    image = Image.new("RGB", (856, 540), "#E4EEF7")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 856, 110), fill="#2F6089")
    canvas.text((40, 32), f"{title} · SPECIMEN", fill="white", font_size=40)
    canvas.rounded_rectangle((40, 160, 270, 460), 16, fill="#C5D3E0")
    canvas.ellipse((105, 210, 205, 310), fill="#818D9A")
    canvas.pieslice((65, 330, 245, 530), 180, 360, fill="#818D9A")
    details = f"{anyascii(account.full_name)}\nBorn {account.birth_date:%d %B %Y}\nValid until 2033"
    canvas.multiline_text((310, 190), details, fill="#1A2B4C", font_size=38, spacing=36)
    return encode_jpeg(image, FULL_QUALITY)


def add_licence_image(context: Context, user_id: UUID, account: Account, title: str) -> UUID:
    return add_image(context, user_id, ImagePurpose.LICENCE, draw_licence(account, title))


async def create_account(context: Context, account: Account) -> UUID:
    user = await find_or_create_user(context, SignInAddress(email=account.email))
    changes = ProfileUpdate(
        full_name=account.full_name,
        phone=account.phone,
        birth_date=account.birth_date,
        roles=[Role.OWNER] if account.is_owner else [],
        licence_image_id=add_licence_image(context, user.id, account, "DRIVER LICENCE"),
    )
    if account.has_boating_licence:
        changes.boat_licence_image_id = add_licence_image(
            context, user.id, account, "BOATING LICENCE"
        )
    await update_profile(context, user, changes)
    if account.is_verified:
        for licence in (await get_licences(context, user.id)).values():
            await decide_licence(context, licence.id, rejection_reason=None)
    return user.id


async def seed_accounts(seed: SeedContext) -> None:
    for account in ACCOUNTS:
        age = ACCOUNT_AGE if account.is_verified else timedelta(hours=5)
        seed.clock.set_time(seed.started_at - age)
        async with seed.runtime.begin() as context:
            seed.user_ids[account.full_name.split()[0].lower()] = await create_account(
                context, account
            )
