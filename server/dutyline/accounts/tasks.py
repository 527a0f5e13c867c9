from datetime import timedelta

from dutyline.accounts.codes import SEND_CODE_JOB, purge_expired_codes
from dutyline.accounts.deletion import ERASE_ACCOUNT_JOB
from dutyline.accounts.sessions import purge_expired_sessions
from dutyline.jobs.service import PeriodicTask

JOB_TYPES = [SEND_CODE_JOB, ERASE_ACCOUNT_JOB]
PERIODIC_TASKS = [
    PeriodicTask("purge_expired_codes", purge_expired_codes, timedelta(minutes=10)),
    PeriodicTask("purge_expired_sessions", purge_expired_sessions, timedelta(hours=6)),
]
