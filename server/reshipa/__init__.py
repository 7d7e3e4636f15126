"""Reshipa API server."""
