"""Speech recognition for voice notes."""

from config.environment import env
from config.settings.jobs import CELERY_BEAT_SCHEDULE

# Dotted path of the recogniser function. Only the worker of the queue `transcription` imports it.
SPEECH_RECOGNISER = "plinth.transcription.whisper_recogniser.recognise_speech"
WHISPER_MODEL = env.str("WHISPER_MODEL", default="turbo")

CELERY_BEAT_SCHEDULE["purge_unattached_voice_notes"] = {
    "task": "plinth.transcription.tasks.purge_unattached_voice_notes",
    "schedule": 60 * 60,
}
