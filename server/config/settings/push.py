"""APNs and FCM credentials."""
