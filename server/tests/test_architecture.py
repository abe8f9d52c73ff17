"""The import rules between the packages of `tallyport`."""

import ast
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import pytest

import tallyport

_SOURCE_DIRECTORY = Path(tallyport.__file__).parent


def list_imported_names(path: Path) -> list[str]:
    names = []
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            names += [alias.name for alias in node.names]
        elif isinstance(node, ast.ImportFrom):
            assert node.level == 0, f"{path} has a relative import"
            names += [f"{node.module}.{alias.name}" for alias in node.names]
    return names


def get_package_name(dotted_name: str) -> str:
    """Return `tallyport.<package>` for the server's own names, else the top-level module."""
    parts = dotted_name.split(".")
    return ".".join(parts[:2]) if parts[0] == "tallyport" else parts[0]


@pytest.fixture(scope="module")
def import_graph() -> dict[str, set[str]]:
    graph = defaultdict(set)
    for path in _SOURCE_DIRECTORY.rglob("*.py"):
        package = "tallyport." + path.relative_to(_SOURCE_DIRECTORY).parts[0].removesuffix(".py")
        graph[package] |= set(map(get_package_name, list_imported_names(path))) - {package}
    return dict(graph)


def find_transitive_imports(graph: dict[str, set[str]], package: str) -> set[str]:
    visited, pending = set(), [package]
    while pending:
        unvisited = graph.get(pending.pop(), set()) - visited
        visited |= unvisited
        pending += unvisited
    return visited


def test_packages_import_each_other_without_a_cycle(import_graph):
    import_order = list(TopologicalSorter(import_graph).static_order())

    assert import_order.index("tallyport.models") < import_order.index("tallyport.main")


@pytest.mark.parametrize(
    ("package", "allowed_imports"),
    [
        ("tallyport.models", {"tallyport.enums"}),
        ("tallyport.rollups", {"tallyport.enums", "tallyport.models"}),
    ],
)
def test_base_package_imports_no_domain_package(import_graph, package, allowed_imports):
    assert find_transitive_imports(import_graph, package) & import_graph.keys() <= allowed_imports


@pytest.mark.parametrize("package", ["tallyport.amazon", "tallyport.app_stores", "tallyport.push"])
def test_service_client_imports_no_database_code(import_graph, package):
    assert "sqlalchemy" not in find_transitive_imports(import_graph, package)


def test_server_imports_no_development_code(import_graph):
    assert set().union(*import_graph.values()).isdisjoint({"dev", "tests", "benchmarks"})
