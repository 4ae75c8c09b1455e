"""Apple, Google and passkey sign-in."""
