"""Production settings. `dev.settings` and `tests.settings` extend them."""

from config.settings.api import *
from config.settings.base import *
from config.settings.billing import *
from config.settings.jobs import *
from config.settings.mail import *
from config.settings.push import *
from config.settings.sign_in import *
from config.settings.storage import *
from config.settings.transcription import *
