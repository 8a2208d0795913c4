"""Bounds the CPU time of a function call. A thread cannot be terminated, so it uses a process."""

from collections.abc import Callable
from concurrent.futures import BrokenExecutor, ProcessPoolExecutor
from multiprocessing import get_context
from signal import ITIMER_PROF, setitimer
from typing import TypeVar

ResultT = TypeVar("ResultT")


def call_with_cpu_limit(function: Callable[[], ResultT], max_cpu_seconds: float) -> ResultT:
    """Return the result of `function`, or raise `TimeoutError` after `max_cpu_seconds`.

    `function`, its result and its exceptions must be picklable.
    """
    # Forking is unsafe in a process that has other threads.
    with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
        # The timer sends SIGPROF, whose default action terminates the child process.
        executor.submit(setitimer, ITIMER_PROF, max_cpu_seconds).result()
        try:
            return executor.submit(function).result()
        except BrokenExecutor as error:
            raise TimeoutError(f"The call exceeded {max_cpu_seconds} CPU seconds.") from error
