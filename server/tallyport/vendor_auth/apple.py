"""ES256 bearer tokens for the App Store Server API and APNs."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime

import jwt


@dataclass(frozen=True)
class AppleSigningKey:
    """A `.p8` key. `issuer` is the issuer ID for the App Store and the team ID for APNs."""

    key_id: str
    issuer: str
    private_key_pem: str = field(repr=False)

    def sign_token(
        self, issued_at: datetime, extra_claims: Mapping[str, str | int] | None = None
    ) -> str:
        claims = {"iss": self.issuer, "iat": int(issued_at.timestamp()), **(extra_claims or {})}
        return jwt.encode(
            claims, self.private_key_pem, algorithm="ES256", headers={"kid": self.key_id}
        )
