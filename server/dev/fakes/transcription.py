from pocketsphinx import Decoder

from plinth.transcription.audio import SAMPLE_RATE


def recognise_speech(samples: bytes, language: str) -> str:
    """Recognise with PocketSphinx, whose bundled model is English for every `language`."""
    decoder = Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")
    decoder.start_utt()
    decoder.process_raw(samples, full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return hypothesis.hypstr if hypothesis else ""
