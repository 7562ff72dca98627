"""An owner's listings and their availability."""
