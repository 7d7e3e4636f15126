"""OCR lines in, scored candidates out. This package takes no image data."""
