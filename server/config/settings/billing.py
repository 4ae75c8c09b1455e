"""Verification of store purchases."""

# Dotted path of the verifier function for each configured store.
PURCHASE_VERIFIERS: dict[str, str] = {}
