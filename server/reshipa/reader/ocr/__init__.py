"""Pixels to text: detection, orientation, layout and recognition."""
