"""Deterministic interleaving of concurrent requests."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import event, text

from reshipa.extensions import db

TIMEOUT_SECONDS = 90


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def run_race(app, first_request, *later_requests):
    """Return the result of each request, with all of them in flight at once.

    `first_request` is paused just before it commits its write. Each later request then runs,
    in order, until it finishes or waits for a lock. Only then does the first one commit.
    """
    with app.app_context():
        engine = db.engine
    is_paused = threading.Event()
    may_commit = threading.Event()

    @event.listens_for(engine, "commit")
    def pause_first_write(connection):
        has_written = connection.scalar(text("SELECT pg_current_xact_id_if_assigned()"))
        if has_written and not is_paused.is_set():
            is_paused.set()
            may_commit.wait()

    def are_later_requests_blocked_or_done():
        running_count = sum(not future.done() for future in futures[1:])
        return count_lock_waiters(engine) == running_count

    with ThreadPoolExecutor(1 + len(later_requests)) as executor:
        futures = [executor.submit(first_request)]
        try:
            wait_until(is_paused.is_set)
            for request in later_requests:
                futures.append(executor.submit(request))
                wait_until(are_later_requests_blocked_or_done)
        finally:
            may_commit.set()
    return [future.result() for future in futures]


def count_lock_waiters(engine):
    query = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    with engine.connect() as connection:
        return connection.scalar(text(query))
