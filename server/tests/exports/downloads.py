import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

from asgiref.sync import async_to_sync


def create_export(client, project):
    """Return the export as it is after its job has run."""
    export_id = client.post("/exports", {"projectId": project.id}).json()["id"]
    return client.get(f"/exports/{export_id}").json()


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def download_archive(client, project):
    return ZipFile(BytesIO(read_stream(client.get(create_export(client, project)["downloadUrl"]))))


def read_csv(archive, file_name):
    return list(csv.DictReader(StringIO(archive.read(file_name).decode("utf-8-sig"), newline="")))
