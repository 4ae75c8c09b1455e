"""Speech recognition for voice notes."""

from config.environment import env

# Dotted path of the recogniser function. Only the worker of the queue `transcription` imports it.
SPEECH_RECOGNISER = "plinth.transcription.whisper_recogniser.recognise_speech"
WHISPER_MODEL = env.str("WHISPER_MODEL", default="turbo")
