class RecordingTaskQueue:
    """Stands in for Celery. Each task is recorded as (name, *arguments) and is not run."""

    def __init__(self):
        self.tasks = []

    async def enqueue(self, task_name, *arguments):
        self.tasks.append((task_name, *arguments))
