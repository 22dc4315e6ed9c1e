"""Work outside the request's greenlet.

gevent prints every exception that leaves a greenlet or a pool thread, so they return it instead.
"""

from collections.abc import Callable
from contextvars import copy_context
from functools import wraps

from gevent import get_hub, spawn_later
from gevent.util import wrap_errors

# A pool thread needs the interpreter lock to start its call, and then releases it.
THREAD_START_SECONDS = 0.0005


def unwrap_result[Result](result: Result | Exception) -> Result:
    if isinstance(result, Exception):
        raise result
    return result


def run_on_native_thread[**Parameters, Result](
    function: Callable[Parameters, Result],
) -> Callable[Parameters, Result]:
    """Decorate a function that would block the event loop. Only the calling greenlet waits."""
    returning_errors = wrap_errors((Exception,), function)

    @wraps(function)
    def apply_function(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        return unwrap_result(get_hub().threadpool.apply(returning_errors, args, kwargs))

    return apply_function


def run_concurrently[ThreadResult, Result](
    thread_call: Callable[[], ThreadResult], task: Callable[[], Result]
) -> tuple[ThreadResult, Result]:
    """Run `task`, with this app context, while `thread_call` waits for a native thread."""
    returning_errors = wrap_errors((Exception,), task)
    greenlet = spawn_later(THREAD_START_SECONDS, copy_context().run, returning_errors)
    try:
        thread_result = thread_call()
    finally:
        result = greenlet.get()
    return thread_result, unwrap_result(result)
