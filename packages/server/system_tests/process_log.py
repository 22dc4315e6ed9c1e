from contextlib import contextmanager


@contextmanager
def print_log(deployment):
    """Print what the processes log meanwhile, apart from requests; pytest shows it on failure."""
    start_index = len(deployment.read_log())
    yield
    for line in deployment.read_log()[start_index:].splitlines():
        if '"event": "request"' not in line:
            print(line)
