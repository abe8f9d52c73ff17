"""Reads all settings from the environment, reporting every invalid variable by name."""

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from tallyport.settings.server import Settings


class InvalidSettingsError(Exception):
    """The message has one line per variable and holds no value."""


def list_settings_groups() -> dict[str, type[BaseSettings]]:
    """Return the nested settings classes by their field name in `Settings`."""
    return {
        name: field.annotation
        for name, field in Settings.model_fields.items()
        if isinstance(field.annotation, type) and issubclass(field.annotation, BaseSettings)
    }


def load_settings() -> Settings:
    problems: list[str] = []
    groups: dict[str, BaseSettings] = {}
    for name, group_type in list_settings_groups().items():
        try:
            groups[name] = group_type()
        except ValidationError as error:
            problems += _describe_problems(group_type, error)
            groups[name] = group_type.model_construct()
    try:
        settings = Settings(**groups)  # type: ignore[arg-type]
    except ValidationError as error:
        problems += _describe_problems(Settings, error)
    if problems:
        raise InvalidSettingsError("\n".join(problems))
    return settings


def _describe_problems(settings_type: type[BaseSettings], error: ValidationError) -> list[str]:
    prefix = settings_type.model_config.get("env_prefix", "")
    return [
        f"{prefix}{'__'.join(map(str, issue['loc'])).upper() or '*'}: {issue['msg']}"
        for issue in error.errors()
    ]
