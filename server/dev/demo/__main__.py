"""Entry point of `python -m dev.demo`."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.application import create_dev_app
from dev.demo.recorder import Recorder
from dev.demo.requests import record_requests
from dev.demo.sample_file import SAMPLE_PATH, write_sample
from dev.demo.store import RECORDING_TIME, seed_demo_store
from dev.manual_clock import ManualClock
from dev.options import DevOptions

_UNBOUND_PORT = 8000
"""It appears only in the settings' URLs. Every request stays in the process."""


def main() -> None:
    with TemporaryDirectory() as data_directory:
        options = DevOptions(_UNBOUND_PORT, Path(data_directory), web_url="https://app.example")
        app = create_dev_app(options, ManualClock(RECORDING_TIME))
        recorder = Recorder(app, seed_demo_store(app.state.dev_context))
        record_requests(recorder)
        app.state.services.database.close()
    write_sample(recorder.sample, SAMPLE_PATH)
    response_count = sum(len(route.responses) for route in recorder.sample.values())
    print(f"{SAMPLE_PATH}: {response_count} responses, {SAMPLE_PATH.stat().st_size} bytes")


if __name__ == "__main__":
    main()
