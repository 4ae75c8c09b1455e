"""Inspects and decodes recordings."""

from dataclasses import dataclass
from typing import IO

import av
from av.container import InputContainer

from plinth.core.errors import InvalidRequestError, PayloadTooLargeError
from plinth.core.limits import MAX_VOICE_NOTE_SECONDS

SAMPLE_RATE = 16_000
BYTES_PER_SAMPLE = 2
# A recorder that stops at the limit adds a fraction of a second of encoder padding.
REFUSED_DURATION_SECONDS = MAX_VOICE_NOTE_SECONDS + 1

# Only these demuxers run: others, such as playlists, would open files and URLs that the upload names.
CONTENT_TYPE_BY_DEMUXER = {
    "aac": "audio/aac",
    "matroska": "audio/webm",
    "mov": "audio/mp4",
    "mp3": "audio/mpeg",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
}


@dataclass(frozen=True)
class AudioInfo:
    content_type: str
    duration_seconds: int


def open_container(file: IO[bytes]) -> InputContainer:
    options = {"format_whitelist": ",".join(CONTENT_TYPE_BY_DEMUXER)}
    return av.open(file, "r", container_options=options)


def measure_duration(container: InputContainer) -> float:
    """Sum the packets' durations, because a streamed recording has no duration in its header."""
    duration_seconds = 0.0
    for packet in container.demux(container.streams.audio[0]):
        if packet.duration:
            duration_seconds += float(packet.duration * packet.time_base)
        if duration_seconds >= REFUSED_DURATION_SECONDS:
            raise PayloadTooLargeError(
                "voice_note_too_long", f"file is longer than {MAX_VOICE_NOTE_SECONDS} seconds."
            )
    return duration_seconds


def inspect_audio(file: IO[bytes]) -> AudioInfo:
    """Describe a recording without decoding it, or refuse it."""
    refusal = InvalidRequestError("not_audio", "file is not M4A, AAC, MP3, Ogg, WAV or WebM audio.")
    try:
        with open_container(file) as container:
            demuxer = container.format.name.split(",")[0]
            duration_seconds = measure_duration(container) if container.streams.audio else 0
    except av.FFmpegError as error:
        raise refusal from error
    if not duration_seconds:
        raise refusal
    return AudioInfo(CONTENT_TYPE_BY_DEMUXER[demuxer], max(1, int(duration_seconds)))


def decode_audio(file: IO[bytes]) -> bytes:
    """Return mono, signed 16-bit samples at `SAMPLE_RATE`."""
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
    samples = bytearray()
    with open_container(file) as container:
        for source_frame in container.decode(audio=0):
            for frame in resampler.resample(source_frame):
                samples += bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE]
            # The packet durations that `inspect_audio` read can understate the decoded length.
            if len(samples) >= REFUSED_DURATION_SECONDS * SAMPLE_RATE * BYTES_PER_SAMPLE:
                break
    return bytes(samples)
