from datetime import timedelta

from dutyline.jobs.service import PeriodicTask
from dutyline.rosters.import_service import PARSE_JOB, purge_old_imports

JOB_TYPES = [PARSE_JOB]
PERIODIC_TASKS = [PeriodicTask("purge_old_imports", purge_old_imports, timedelta(minutes=10))]
