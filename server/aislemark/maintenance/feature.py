from datetime import timedelta

from aislemark.feature import Feature
from aislemark.maintenance.commands import regenerate_epochs_command
from aislemark.maintenance.credentials import delete_expired_credentials
from aislemark.maintenance.photos import delete_orphaned_photos

MAINTENANCE_FEATURE = Feature(
    periodic_tasks=[
        (delete_expired_credentials, timedelta(hours=1)),
        (delete_orphaned_photos, timedelta(days=1)),
    ],
    commands=[regenerate_epochs_command],
)
