import logging

from plinth.push.alerts import Alert

logger = logging.getLogger(__name__)


def send_alert(device_token: str, alert: Alert) -> None:
    logger.info("Alert for device %s: %s", device_token, alert)
