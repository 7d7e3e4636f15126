"""The bound on concurrent reads in one API process."""

import os
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from threading import BoundedSemaphore
from typing import TypeVar

from reshipa.errors import ApiError, ErrorCode

Result = TypeVar("Result")

# One running and three waiting.
MAX_PENDING_READ_COUNT = 4
# The app times out after 10 s, so a read that starts later than this is wasted work.
START_TIMEOUT_SECONDS = 6
# When the cores are busy, request threads run before OCR. On Linux, niceness is per thread.
READ_THREAD_NICENESS = 5


class ReadQueue:
    """Runs reads one at a time.

    One thread keeps OCR to one core and to one image's memory, which leaves the request
    threads free for uploads.
    """

    def __init__(self, start_timeout_seconds: float = START_TIMEOUT_SECONDS) -> None:
        self._start_timeout_seconds = start_timeout_seconds
        self._semaphore = BoundedSemaphore(MAX_PENDING_READ_COUNT)
        self._executor = ThreadPoolExecutor(
            max_workers=1,
            thread_name_prefix="reader",
            initializer=os.nice,
            initargs=(READ_THREAD_NICENESS,),
        )

    def run_read(self, read: Callable[[], Result]) -> Result:
        """Return the result of `read`. Raise a 503 if the queue is full or does not advance."""
        if not self._semaphore.acquire(blocking=False):
            raise _create_busy_error(f"{MAX_PENDING_READ_COUNT} reads are already pending")
        try:
            future = self._executor.submit(read)
            wait([future], timeout=self._start_timeout_seconds)
            # Only a read that has not started can be cancelled.
            if future.cancel():
                raise _create_busy_error(
                    f"the read did not start within {self._start_timeout_seconds} s"
                )
            return future.result()
        finally:
            self._semaphore.release()


def _create_busy_error(message: str) -> ApiError:
    return ApiError(ErrorCode.READER_BUSY, message, headers={"Retry-After": "1"})
