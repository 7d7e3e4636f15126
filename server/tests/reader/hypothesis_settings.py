from hypothesis import settings

deterministic_settings = settings(derandomize=True, database=None, deadline=None, max_examples=200)
