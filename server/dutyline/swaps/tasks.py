from datetime import timedelta

from dutyline.jobs.service import PeriodicTask
from dutyline.swaps.closing import expire_swaps
from dutyline.swaps.emails import SEND_SWAP_EMAIL

JOB_TYPES = [SEND_SWAP_EMAIL]
PERIODIC_TASKS = [PeriodicTask("expire_swaps", expire_swaps, timedelta(seconds=30))]
