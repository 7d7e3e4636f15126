"""Development entry point and stand-ins. `reshipa` never imports this package."""
