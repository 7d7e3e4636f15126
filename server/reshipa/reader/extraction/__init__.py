"""OCR lines in, scored candidates out. Nothing in this package sees pixels."""
