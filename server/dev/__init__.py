"""Development and test tooling. Production never imports this package."""
