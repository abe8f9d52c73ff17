"""Entry point of `python -m dev`."""

import logging

import uvicorn

from dev.application import create_dev_app
from dev.options import DevOptions, parse_options
from dev.seed.logins import TEST_LOGINS, seed_test_logins
from dev.sign_in import TEST_CODE, TEST_DOMAINS
from tallyport.operations.serving import configure_garbage_collector


def main() -> None:
    options = parse_options()
    logging.basicConfig(level=logging.WARNING)
    configure_garbage_collector()
    app = create_dev_app(options)
    if options.should_seed:
        print("Syncing the test logins' stores from fake Amazon…", flush=True)
        seed_test_logins(app.state.dev_context)
    print(_format_banner(options), flush=True)
    uvicorn.run(app, host=options.host, port=options.port, log_level="warning")


def _format_banner(options: DevOptions) -> str:
    lines = [
        f"Tallyport API: {options.browser_url}",
        f"Addresses at {' and '.join(TEST_DOMAINS)} sign in with code {TEST_CODE}.",
    ]
    if options.should_seed:
        lines += [f"  {login.email:<26}{login.role}, tier {login.tier}" for login in TEST_LOGINS]
    return "\n".join(lines)


if __name__ == "__main__":
    main()
