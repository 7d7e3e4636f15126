"""Sign-in through the expense service, and sessions."""
