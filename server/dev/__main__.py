"""Prepares the development database and serves the dev entry."""

import argparse
from importlib.util import find_spec


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database and seed it again")
    arguments = parser.parse_args()
    if find_spec("fastapi") is None:
        raise SystemExit("The server's packages are missing. Run: poetry -C server install")

    # Imported here, because the import fails without those packages.
    from dev.server import serve

    serve(reset=arguments.reset)


if __name__ == "__main__":
    main()
