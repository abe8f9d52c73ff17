"""Keys and certificate chains that stand in for Apple's and Google's."""

import base64
from collections.abc import Mapping
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

# Spelled out, not imported from the verifier, so that a mistake there fails a test.
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2000, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2100, 1, 1, tzinfo=UTC)
ASN1_NULL = b"\x05\x00"


def create_ec_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


def create_rsa_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_certificate(
    subject: str,
    key: ec.EllipticCurvePrivateKey,
    issuer: str,
    marker_oid: str | None = None,
    valid_until: datetime = VALID_UNTIL,
) -> x509.CertificateBuilder:
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALID_FROM)
        .not_valid_after(valid_until)
        .add_extension(x509.BasicConstraints(ca=subject != "Leaf", path_length=None), critical=True)
    )
    if marker_oid is None:
        return builder
    marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
    return builder.add_extension(marker, critical=False)


class SigningChain:
    """A root, an intermediate and a leaf certificate, marked as Apple marks its own."""

    def __init__(
        self,
        leaf_oid: str | None = LEAF_OID,
        intermediate_oid: str | None = INTERMEDIATE_OID,
        valid_until: datetime = VALID_UNTIL,
    ) -> None:
        root_key, intermediate_key, self.leaf_key = (create_ec_key() for _ in range(3))
        self.root = build_certificate("Root", root_key, "Root").sign(root_key, hashes.SHA384())
        intermediate = build_certificate(
            "Intermediate", intermediate_key, "Root", intermediate_oid
        ).sign(root_key, hashes.SHA384())
        leaf = build_certificate("Leaf", self.leaf_key, "Intermediate", leaf_oid, valid_until).sign(
            intermediate_key, hashes.SHA384()
        )
        self.encoded_certificates = [
            base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate in (leaf, intermediate, self.root)
        ]

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        return jwt.encode(
            dict(payload), self.leaf_key, "ES256", headers={"x5c": self.encoded_certificates}
        )
