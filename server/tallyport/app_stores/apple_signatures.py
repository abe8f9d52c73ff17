"""Verification of the JSON Web Signatures in which the App Store sends its data."""

import base64
from collections.abc import Sequence

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from tallyport.app_stores.interface import PayloadT, VerificationError
from tallyport.clock import Clock

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3

# Apple's signing certificates are not TLS certificates, so the Web PKI profile does not apply.
CA_POLICY = verification.ExtensionPolicy.permit_all().require_present(
    x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
)
LEAF_POLICY = verification.ExtensionPolicy.permit_all()


class AppleSignatureVerifier:
    def __init__(self, root_certificates: Sequence[x509.Certificate], clock: Clock) -> None:
        self._trust_store = verification.Store(list(root_certificates))
        self._clock = clock

    def decode_payload(self, signed_data: str, payload_type: type[PayloadT]) -> PayloadT:
        """Return the payload, or raise VerificationError unless Apple signed `signed_data`."""
        try:
            public_key = self._verify_chain(jwt.get_unverified_header(signed_data).get("x5c"))
            claims = jwt.decode(signed_data, public_key, algorithms=["ES256"])
            return payload_type.model_validate(claims)
        except (
            jwt.PyJWTError,
            verification.VerificationError,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
            TypeError,
            ValueError,
        ) as error:
            raise VerificationError(
                f"Signed {payload_type.__name__} was rejected with {type(error).__name__}"
            ) from error

    def _verify_chain(self, encoded_chain: object) -> EllipticCurvePublicKey:
        if not isinstance(encoded_chain, list) or len(encoded_chain) != CHAIN_LENGTH:
            raise VerificationError(f"Header x5c must hold {CHAIN_LENGTH} certificates")
        # The third certificate is the sender's copy of the root, and is never trusted.
        leaf, intermediate = (
            x509.load_der_x509_certificate(base64.b64decode(encoded, validate=True))
            for encoded in encoded_chain[:2]
        )
        verifier = (
            verification.PolicyBuilder()
            .store(self._trust_store)
            .time(self._clock.get_time())
            .extension_policies(ca_policy=CA_POLICY, ee_policy=LEAF_POLICY)
            .build_client_verifier()
        )
        chain = verifier.verify(leaf, [intermediate]).chain
        if len(chain) != CHAIN_LENGTH:
            raise VerificationError(f"Verified chain has {len(chain)} certificates")
        chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        chain[1].extensions.get_extension_for_oid(INTERMEDIATE_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise VerificationError("Leaf certificate has no elliptic curve key")
        return public_key
