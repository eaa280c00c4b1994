from alembic import context

# The application imports every model, which fills the metadata.
import traymark.main  # noqa: F401
from traymark.core.database import get_engine
from traymark.core.models import Base

with get_engine().begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
