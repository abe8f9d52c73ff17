import pytest

from tallyport.errors import InvalidFieldError
from tallyport.scout.codes import Identifier, Symbology, parse_code


@pytest.mark.parametrize(
    ("code", "symbology"),
    [
        ("0612345000784", Symbology.EAN_13),
        ("612345000784", Symbology.EAN_13),
        ("612345000784", Symbology.UPC_A),
        ("00612345000784", None),
        (" 6 12345-00078 4 ", None),
    ],
)
def test_every_form_of_a_upc_a_is_the_same_identifier(code, symbology):
    assert parse_code(code, symbology) == [Identifier("UPC", "612345000784")]


@pytest.mark.parametrize(
    ("symbology", "expected_values"),
    [
        (Symbology.UPC_E, ["071234000050"]),
        (Symbology.EAN_8, ["07123450"]),
        (None, ["071234000050", "07123450"]),
    ],
)
def test_the_symbology_decides_between_upc_e_and_ean_8(symbology, expected_values):
    assert [entry.value for entry in parse_code("07123450", symbology)] == expected_values


@pytest.mark.parametrize(
    ("upc_e", "upc_a"),
    [("04252614", "042100005264"), ("01234531", "012300000451"), ("01234543", "012340000053")],
)
def test_upc_e_expands_in_each_mode(upc_e, upc_a):
    assert parse_code(upc_e, Symbology.UPC_E) == [Identifier("UPC", upc_a)]


@pytest.mark.parametrize(
    ("code", "expected"),
    [
        ("b0scout001", Identifier("ASIN", "B0SCOUT001")),
        ("0-8044-2957-x", Identifier("ASIN", "080442957X")),
        ("978-0-306-40615-7", Identifier("ISBN", "9780306406157")),
        ("4006381333931", Identifier("EAN", "4006381333931")),
        ("96385074", Identifier("EAN", "96385074")),
        ("10612345000781", Identifier("GTIN", "10612345000781")),
    ],
)
def test_each_kind_of_code_has_its_identifier_type(code, expected):
    assert parse_code(code) == [expected]


@pytest.mark.parametrize(
    ("code", "expected_error_code"),
    [
        ("612345000785", "invalid_check_digit"),
        ("0306406153", "invalid_check_digit"),
        ("07123451", "invalid_check_digit"),
        ("", "invalid_product_code"),
        ("12345", "invalid_product_code"),
        ("B0SCOUT/01", "invalid_product_code"),
    ],
)
def test_an_invalid_code_is_refused_with_its_cause(code, expected_error_code):
    with pytest.raises(InvalidFieldError) as error:
        parse_code(code)
    assert error.value.code == expected_error_code
