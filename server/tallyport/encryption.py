"""Encryption of secrets at rest, such as Amazon's refresh tokens."""

import base64
import hashlib

from cryptography.fernet import Fernet


class SecretCipher:
    def __init__(self, encryption_key: str) -> None:
        derived_key = hashlib.sha256(encryption_key.encode()).digest()
        self._fernet = Fernet(base64.urlsafe_b64encode(derived_key))

    def encrypt_text(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt_text(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()
