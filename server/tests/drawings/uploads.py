from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from tests.uploads import create_upload

# A narrow page renders several times faster than an A-series one.
PAGE_SIZE = (1000, 100)


def encode_pdf(page_sizes=(PAGE_SIZE,), **options):
    output = BytesIO()
    canvas = Canvas(output, **options)
    for page_size in page_sizes:
        canvas.setPageSize(page_size)
        canvas.drawString(10, 10, "Ground floor plan")
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def upload_file(client, drawing, content=None, name="plan.pdf"):
    file = create_upload(encode_pdf() if content is None else content, name)
    body = {"parentType": "drawing", "parentId": drawing.id, "file": file}
    return client.post("/media", body, format="multipart")


def post_revision(client, drawing, media_id):
    return client.post("/revisions", {"drawingId": drawing.id, "mediaId": media_id})


def upload_revision(client, drawing, content=None):
    """Return the new revision as it is after its rendering job."""
    response = post_revision(client, drawing, upload_file(client, drawing, content).json()["id"])
    return client.get(f"/revisions/{response.json()['id']}").json()
