"""Reading of the amount, date and payee from receipt images."""
