"""Stand-in for the customer's expense service: OpenID Connect provider and /integration client."""
