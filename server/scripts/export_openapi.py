"""Writes openapi.json, or with --check fails when the file is stale."""

import argparse
import json
import sys
from pathlib import Path

from tallyport.main import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    arguments = parser.parse_args()
    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        sys.exit(f"{OPENAPI_PATH} is stale; run `npm run generate:api`")


if __name__ == "__main__":
    main()
