"""JSON logs that hold no token, code or buyer data."""

import json
import logging
import re
import traceback
from datetime import UTC, datetime

_EMAIL_PATTERN = re.compile(r"[^\s@<>'\"]{1,64}@[\w.-]+")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # At INFO, httpx and uvicorn log whole URLs, which carry authorization codes and tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("tallyport").setLevel(logging.INFO)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": _redact_emails(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1] is not None:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry)


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the messages of libraries' exceptions, which quote the values that caused them."""
    error_type = type(error)
    description: dict[str, object] = {
        "type": f"{error_type.__module__}.{error_type.__qualname__}",
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if error_type.__module__.startswith("tallyport."):
        description["message"] = _redact_emails(str(error))
    if error.__cause__ is not None:
        description["cause"] = _describe_exception(error.__cause__)
    return description


def _redact_emails(text: str) -> str:
    return _EMAIL_PATTERN.sub("[email]", text)
