from waykeep.core.task_queue import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
