import csv
import io
from datetime import UTC, datetime

import pytest

from roadstead.earnings.statements import escape_text_cell
from tests.factories.earnings import create_earning, create_owner_with_balance, post_payout
from tests.factories.users import create_user


@pytest.fixture
async def owner(server):
    return await create_user(server, licences=())


async def get_statement(owner, **parameters):
    return await owner.client.get("/earnings/statement", params={"year": 2027, **parameters})


async def read_columns(owner, *names, delimiter=",", **parameters):
    text = (await get_statement(owner, **parameters)).content.decode("utf-8-sig")
    rows = csv.DictReader(io.StringIO(text), delimiter=delimiter)
    return [tuple(row[name] for name in names) for row in rows]


async def test_statement_is_utf8_with_a_byte_order_mark_and_crlf(server, owner):
    booking = await create_earning(server, owner, 12750, fee=2250, title='Škoda "Fabia", red')

    response = await get_statement(owner, month=3)

    assert response.content.decode() == (
        "\ufeffDate (UTC),Type,Listing,Trip start,Trip end,Currency,Gross,Fee,Net,Payout,Reference"
        '\r\n2027-03-01,Trip,"Škoda ""Fabia"", red",2027-02-28,2027-03-01,'
        f"USD,150.00,-22.50,127.50,,{booking.id}\r\n"
    )


async def test_statement_downloads_as_a_named_csv_file(owner):
    headers = (await get_statement(owner, month=3)).headers

    assert headers["content-type"] == "text/csv; charset=utf-8"
    assert headers["content-disposition"] == 'attachment; filename="roadstead-earnings-2027-03.csv"'


async def test_month_runs_from_its_first_instant_to_its_last(server, owner):
    for amount, instant in [
        (100, datetime(2027, 3, 31, 23, 59, 59, tzinfo=UTC)),
        (200, datetime(2027, 4, 1, tzinfo=UTC)),
        (300, datetime(2027, 5, 1, tzinfo=UTC)),
    ]:
        server.clock.set_time(instant)
        await create_earning(server, owner, amount)

    assert await read_columns(owner, "Net", month=4) == [("2.00",)]


async def test_year_covers_every_month_oldest_first(server, owner):
    for amount, year, month in [(100, 2027, 3), (200, 2027, 12), (300, 2028, 1)]:
        server.clock.set_time(datetime(year, month, 15, tzinfo=UTC))
        await create_earning(server, owner, amount)

    assert await read_columns(owner, "Net") == [("1.00",), ("2.00",)]


async def test_payouts_have_their_own_column(server):
    owner = await create_owner_with_balance(server, 30000)
    await post_payout(owner, 12000)

    assert await read_columns(owner, "Type", "Net", "Payout") == [
        ("Trip", "300.00", ""),
        ("Payout", "", "-120.00"),
    ]


async def test_amounts_have_the_digits_of_their_currency(server, owner):
    await create_earning(server, owner, 8500, currency="JPY")
    await create_earning(server, owner, 8500, currency="KWD")

    assert await read_columns(owner, "Currency", "Net") == [("JPY", "8500"), ("KWD", "8.500")]


async def test_decimal_comma_comes_with_semicolons(server, owner):
    await create_earning(server, owner, 12750)

    assert await read_columns(owner, "Net", delimiter=";", decimalSeparator=",") == [("127,50",)]


async def test_formula_in_a_title_stays_text(server, owner):
    await create_earning(server, owner, 100, title="=SUM(G2:G9)")

    assert await read_columns(owner, "Listing") == [("'=SUM(G2:G9)",)]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("+1 seat van", "'+1 seat van"),
        ("-40% this week", "'-40% this week"),
        ("@home camper", "'@home camper"),
        ("\t=1+1 boat", "'=1+1 boat"),
        ("＝1+1 boat", "'＝1+1 boat"),
        ("Boat;=1+1", "Boat;'=1+1"),
        ("911", "'911"),
        ("1E5", "'1E5"),
        ("Mar 3", "'Mar 3"),
        ("March 2015", "'March 2015"),
        ("Nissan March 2015", "Nissan March 2015"),
        ("2019 Corvan family SUV", "2019 Corvan family SUV"),
        ("Van", "Van"),
    ],
)
def test_escape_text_cell(title, expected):
    assert escape_text_cell(title) == expected


async def test_statement_holds_only_own_entries(server, owner):
    await create_owner_with_balance(server)

    assert await read_columns(owner, "Net") == []


@pytest.mark.parametrize("parameters", [{"month": 13}, {"year": 10000}, {"decimalSeparator": "x"}])
async def test_invalid_parameters_are_refused(owner, parameters):
    assert (await get_statement(owner, **parameters)).status_code == 422


async def test_months_with_entries_are_listed_newest_first(server, owner):
    await create_earning(server, owner, 100)
    server.clock.set_time(datetime(2028, 1, 15, tzinfo=UTC))
    await create_earning(server, owner, 200)

    assert (await owner.client.get("/earnings/months")).json()["items"] == [
        {"month": "2028-01-01", "currency": "USD", "amount": 200},
        {"month": "2027-03-01", "currency": "USD", "amount": 100},
    ]
