"""Speech recognition for voice notes."""
