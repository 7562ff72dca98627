from roadstead.core.jobs import Job

JOBS: list[Job] = []
