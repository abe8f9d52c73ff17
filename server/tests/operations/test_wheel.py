"""The wheel works without the checkout."""

import shutil
import subprocess
import sys
from pathlib import Path

from tests.faults.server_process import run_server_process
from tests.reports.files import ORDER_ROW, build_report

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_wheel(directory: Path) -> Path:
    """Build from a copy, because setuptools writes beside its sources. Return the installation."""
    source_directory, target_directory = directory / "source", directory / "installation"
    shutil.copytree(SERVER_DIRECTORY / "tallyport", source_directory / "tallyport")
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", source_directory)
    options = ["--quiet", "--no-index", "--no-deps", "--no-build-isolation", "--no-compile"]
    command = [sys.executable, "-m", "pip", "install", *options, "--target", target_directory]
    subprocess.run([*command, source_directory], check=True)
    return target_directory


def test_installed_wheel_migrates_and_serves_the_api_the_jobs_and_the_web_build(tmp_path):
    installation = install_wheel(tmp_path)
    web_directory = tmp_path / "web"
    web_directory.mkdir()
    (web_directory / "index.html").write_text("<title>Tallyport</title>")
    command = [sys.executable, installation / "bin" / "tallyport"]
    environment = {"PYTHONPATH": str(installation), "WEB_DIRECTORY": str(web_directory)}
    data_environment = environment | {"DATA_DIRECTORY": str(tmp_path)}

    subprocess.run([*command, "migrate"], env=data_environment, cwd=tmp_path, check=True)
    with run_server_process(tmp_path, command, environment) as server:
        report = server.import_report(build_report(ORDER_ROW))
        page = server.client.get("/app/orders/1", headers={"Accept": "text/html"})

    assert report["new_order_count"] == 1
    assert page.text == "<title>Tallyport</title>"
    assert "default-src 'self'" in page.headers["Content-Security-Policy"]
