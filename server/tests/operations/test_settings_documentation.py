"""Every setting is in the deployment page's table, and the example file names only real ones."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import get_args

from pydantic import BaseModel
from pydantic_settings import BaseSettings

from tallyport.settings.server import Settings

SERVER_DIRECTORY = Path(__file__).parents[2]


def iterate_variable_names(model: type[BaseModel], prefix: str = "") -> Iterator[str]:
    for name, field in model.model_fields.items():
        field_type, *_ = get_args(field.annotation) or [field.annotation]
        if not (isinstance(field_type, type) and issubclass(field_type, BaseModel)):
            yield prefix + name.upper()
        elif issubclass(field_type, BaseSettings):
            yield from iterate_variable_names(field_type, field_type.model_config["env_prefix"])
        else:
            yield from iterate_variable_names(field_type, f"{prefix}{name.upper()}__")


def read_documented_names() -> set[str]:
    """Expand `<PLAN>`, and `…__NAME`, which repeats the prefix of the name before it."""
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    names, prefix = set(), ""
    for cell in re.findall(r"^\| (`[A-Z].*?) \|", page, re.MULTILINE):
        for text in re.findall("`(.+?)`", cell):
            name = text.replace("…", prefix)
            prefix = name.rpartition("__")[0]
            names |= {name.replace("<PLAN>", plan) for plan in ("STARTER", "ALL_INCLUSIVE")}
    return names


def test_table_lists_exactly_the_settings():
    assert read_documented_names() == set(iterate_variable_names(Settings))


def test_example_file_names_only_settings():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    names = set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE))

    assert {"SESSION_SECRET"} <= names <= set(iterate_variable_names(Settings))
