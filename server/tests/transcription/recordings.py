import subprocess
import wave
from functools import cache
from io import BytesIO
from uuid import uuid4

import av

from tests.uploads import create_upload


def encode_audio(wav_content, container_format="ipod", codec="aac", sample_rate=44_100):
    """Encode a WAV file; by default as the stereo M4A that a phone records."""
    output = BytesIO()
    with av.open(BytesIO(wav_content)) as source, av.open(output, "w", container_format) as target:
        stream = target.add_stream(codec, rate=sample_rate)
        for frame in source.decode(audio=0):
            target.mux(stream.encode(frame))
        target.mux(stream.encode(None))
    return output.getvalue()


def create_wav(duration_seconds, is_silent=False):
    sample_rate = 8000
    period = bytes(20) if is_silent else bytes([0, 32] * 5 + [0, 224] * 5)
    output = BytesIO()
    with wave.open(output, "wb") as file:
        file.setparams((1, 2, sample_rate, 0, "NONE", ""))
        file.writeframes(period * int(duration_seconds * sample_rate / 10))
    return output.getvalue()


@cache
def create_tone():
    return encode_audio(create_wav(duration_seconds=2))


def synthesise_speech(text):
    command = ["espeak-ng", "--stdout", "-v", "en-us", "-s", "130", text]
    return encode_audio(subprocess.run(command, capture_output=True, check=True).stdout)


def post_recording(client, project, content=None, headers=None, **fields):
    file = create_upload(create_tone() if content is None else content, "recording.m4a")
    body = {"id": uuid4(), "projectId": project.id, "file": file, **fields}
    return client.post("/transcribe", body, format="multipart", headers=headers)
