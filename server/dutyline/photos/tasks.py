from datetime import timedelta

from dutyline.jobs.service import PeriodicTask
from dutyline.photos.service import purge_unclaimed_photos

PERIODIC_TASKS = [
    PeriodicTask("purge_unclaimed_photos", purge_unclaimed_photos, timedelta(hours=1))
]
