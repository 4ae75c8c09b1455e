"""The production recogniser. It needs the optional dependency group `whisper`."""

from functools import cache

import numpy
import whisper
from django.conf import settings

INT16_MAGNITUDE = 32_768


@cache
def load_model(name_or_path: str) -> whisper.Whisper:
    return whisper.load_model(name_or_path)


def recognise_speech(samples: bytes, language: str) -> str:
    model = load_model(settings.WHISPER_MODEL)
    waveform = numpy.frombuffer(samples, numpy.int16).astype(numpy.float32) / INT16_MAGNITUDE
    result = model.transcribe(
        waveform,
        language=language,
        fp16=model.device.type == "cuda",
        # Conditioning on earlier windows makes Whisper repeat a phrase through noise and pauses.
        condition_on_previous_text=False,
    )
    return result["text"]
