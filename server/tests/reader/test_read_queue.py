from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import Mock

import pytest

from reshipa.errors import ApiError
from reshipa.reader.read_queue import MAX_PENDING_READ_COUNT, ReadQueue


def test_failed_reads_do_not_fill_the_queue():
    queue = ReadQueue()
    for _ in range(MAX_PENDING_READ_COUNT):
        with pytest.raises(ZeroDivisionError):
            queue.run_read(lambda: 1 / 0)

    assert queue.run_read(lambda: "result") == "result"


def test_read_that_does_not_start_in_time_is_refused():
    queue = ReadQueue(start_timeout_seconds=2)
    has_started, may_finish = Event(), Event()
    waiting_read = Mock()

    def block_queue():
        has_started.set()
        may_finish.wait(60)

    with ThreadPoolExecutor() as executor:
        executor.submit(queue.run_read, block_queue)
        has_started.wait(60)
        with pytest.raises(ApiError, match="did not start within 2 s"):
            queue.run_read(waiting_read)
        may_finish.set()

    waiting_read.assert_not_called()
