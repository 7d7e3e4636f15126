"""Routes that the expense service calls to import receipts."""
