"""Support requests and feedback, which are stored and then mailed."""
