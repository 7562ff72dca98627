"""One module of routes for each area of the back office."""
