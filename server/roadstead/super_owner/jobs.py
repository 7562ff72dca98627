from datetime import timedelta

from roadstead.core.jobs import Job
from roadstead.super_owner.service import recalculate_super_owners

SUPER_OWNER_JOB = Job("recalculate_super_owners", recalculate_super_owners, timedelta(days=1))
JOBS = [SUPER_OWNER_JOB]
