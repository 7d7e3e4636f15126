"""The bound on concurrent reads in one API process."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore
from typing import TypeVar

from reshipa.errors import ApiError, ErrorCode

Result = TypeVar("Result")

# One running and three waiting, so that the last still ends within the app's 10 s timeout.
MAX_PENDING_READ_COUNT = 4


class ReadQueue:
    """Runs reads one at a time.

    One thread keeps OCR to one core and to one image's memory, which leaves the request
    threads free for uploads.
    """

    def __init__(self) -> None:
        self._semaphore = BoundedSemaphore(MAX_PENDING_READ_COUNT)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="reader")

    def run_read(self, read: Callable[[], Result]) -> Result:
        """Return the result of `read`, or raise a 503 at once if the queue is full."""
        if not self._semaphore.acquire(blocking=False):
            message = f"at most {MAX_PENDING_READ_COUNT} reads can be pending in one process"
            raise ApiError(ErrorCode.READER_BUSY, message, headers={"Retry-After": "1"})
        try:
            return self._executor.submit(read).result()
        finally:
            self._semaphore.release()
