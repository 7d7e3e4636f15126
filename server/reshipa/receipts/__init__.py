"""Receipts, their images, and the changes feed."""
